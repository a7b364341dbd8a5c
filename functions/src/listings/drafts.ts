import type { Transaction } from 'firebase-admin/firestore';
import type { Instant } from '@domain/dates';
import { refuse } from '@domain/errors';
import type { Draft } from '@domain/listings/draft';
import { stamp, type Context } from '../core/context';
import { read } from '../core/store';

/** Every listing has one, live or not: edits collect here until they are published. */
export interface StoredDraft {
  id: string;
  hostId: string;
  createdAt: Instant;
  draft: Draft;
}

export const newListingId = (ctx: Context): string => ctx.store.drafts.doc().id;

export async function createDraft(ctx: Context, id: string, hostId: string, draft: Draft): Promise<void> {
  await ctx.db
    .batch()
    .create(ctx.store.drafts.doc(id), { id, hostId, createdAt: stamp(ctx), draft })
    .create(ctx.store.calendars.doc(id), { hostId, blocks: [], exportToken: null })
    .commit();
}

/** The draft as its host typed it. Someone else's listing is answered like one that does not exist. */
export async function ownDraft(
  ctx: Context,
  listingId: string,
  uid: string,
  tx?: Transaction,
): Promise<Draft> {
  const stored = await read(ctx.store.drafts.doc(listingId), tx);
  if (stored?.hostId !== uid) refuse('not_found');
  return stored.draft;
}
