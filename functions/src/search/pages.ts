import { gunzipSync, gzipSync } from 'node:zlib';
import type { DocumentData, DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { randomId } from '../core/ids';
import { readAll } from '../core/store';
import { toLines, type Entry } from './entries';
import type { Head } from './layout';

const PAGE_BYTES = 900_000;

/** The index was rewritten between two reads. Reading again puts it right. */
export class IndexMoved extends Error {}

const pageRefs = (ctx: Context, headId: string, pages: number) =>
  Array.from({ length: pages }, (_, page) => ctx.store.searchPages.doc(`${headId}_${page}`));

/** Gives the entries as `toLines` wrote them. */
export async function readPages(ctx: Context, headId: string, head: Head): Promise<Buffer> {
  const pages = await readAll(pageRefs(ctx, headId, head.pages));
  const parts = pages.map((page) => {
    if (page?.version !== head.version) throw new IndexMoved();
    return page.bytes;
  });
  return gunzipSync(Buffer.concat(parts));
}

/** Fails the whole batch if anyone else wrote the document after it was read. */
export function replaceUnchanged<T extends DocumentData>(
  batch: WriteBatch,
  seen: DocumentSnapshot<T>,
  data: T,
): void {
  if (seen.updateTime) batch.update(seen.ref, data, { lastUpdateTime: seen.updateTime });
  else batch.create(seen.ref, data);
}

export function writePages(
  ctx: Context,
  batch: WriteBatch,
  seen: DocumentSnapshot<Head>,
  heads: number,
  entries: Entry[],
): void {
  const bytes = gzipSync(toLines(entries), { level: 3 });
  const head = { heads, version: randomId(), pages: Math.ceil(bytes.length / PAGE_BYTES), changes: '{}' };
  replaceUnchanged(batch, seen, head);
  pageRefs(ctx, seen.id, Math.max(head.pages, seen.data()?.pages ?? 0)).forEach((ref, page) => {
    if (page >= head.pages) batch.delete(ref);
    else
      batch.set(ref, {
        version: head.version,
        bytes: bytes.subarray(page * PAGE_BYTES, (page + 1) * PAGE_BYTES),
      });
  });
}
