import type { Draft } from '@domain/listings/draft';
import { write } from './database';

export const saveDraft = (listingId: string, draft: Draft) =>
  write((tx, { db, doc }) => tx.update(doc(db, 'drafts', listingId), { draft }), 'invalid_input');
