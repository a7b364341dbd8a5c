import { refuse } from '@domain/errors';
import type { Report } from '@domain/support/records';
import type { Handler } from '../core/callers';
import { stamp, type Context } from '../core/context';
import { pageOf } from '../core/paging';
import { amend, need } from '../core/store';
import { openToStaff, ownBookingThread, ownThread } from '../messages/threads';

type Evidence = Pick<Report, 'accusedId' | 'excerpt' | 'listingId' | 'threadId'>;

async function threadEvidence(ctx: Context, threadId: string, uid: string): Promise<Evidence> {
  const { kind, memberIds, listingId, title } = await ownThread(ctx, threadId, uid);
  if (kind === 'support') refuse('forbidden');
  await openToStaff(ctx, threadId);
  return { accusedId: memberIds.find((id) => id !== uid) ?? '', excerpt: title, listingId, threadId };
}

const evidence: Record<Report['subject'], (ctx: Context, id: string, uid: string) => Promise<Evidence>> = {
  thread: threadEvidence,
  booking: async (ctx, id, uid) => threadEvidence(ctx, await ownBookingThread(ctx, id, uid), uid),
  async listing(ctx, id) {
    const { hostId, title } = await need(ctx.store.hostListings.doc(id));
    return { accusedId: hostId, excerpt: title, listingId: id, threadId: null };
  },
  async review(ctx, id) {
    const { authorId, text } = await need(ctx.store.reviews.doc(id));
    return { accusedId: authorId, excerpt: text, listingId: null, threadId: null };
  },
};

export const report: Handler<'report'> = async (ctx, input, { uid }) => {
  const found = await evidence[input.subject](ctx, input.subjectId, uid);
  const ref = ctx.store.reports.doc();
  await ref.set({ ...input, ...found, id: ref.id, reporterId: uid, status: 'open', createdAt: stamp(ctx) });
};

export const listReports: Handler<'listReports'> = (ctx, { cursor }) =>
  pageOf(ctx.store.reports.where('status', '==', 'open'), 'createdAt', cursor, { direction: 'asc' });

export const closeReport: Handler<'closeReport'> = (ctx, { reportId }) =>
  amend(ctx.store.reports.doc(reportId), { status: 'closed' });
