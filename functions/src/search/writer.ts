import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { shardOf } from '../core/ids';
import { snapshotsOf } from '../core/store';
import { applyChanges, changedEntries, fromLines, type Changes, type Entry } from './entries';
import { headIdsOf, headsFor, regionsIn, type Directory, type Head } from './layout';
import { IndexMoved, readPages, replaceUnchanged, writePages } from './pages';

const CHANGES_PER_HEAD = 16;

const readHeads = (ctx: Context, ids: string[]) =>
  snapshotsOf(ids.map((id) => ctx.store.searchHeads.doc(id)));

function headIn(seen: DocumentSnapshot<Head>, heads: number): Head {
  const head = seen.data();
  if (head?.heads !== heads) throw new IndexMoved();
  return head;
}

const entriesUnder = async (ctx: Context, id: string, head: Head) =>
  applyChanges(fromLines(await readPages(ctx, id, head)), JSON.parse(head.changes));

/** Deals a region's stays out afresh over as many heads as they need, and gives that number. */
async function rewriteRegion(
  ctx: Context,
  batch: WriteBatch,
  region: string,
  had: number,
  atLeast: number,
  changes: Changes,
) {
  const old = await readHeads(ctx, headIdsOf(region, had));
  const stored = await Promise.all(old.map((seen) => entriesUnder(ctx, seen.id, headIn(seen, had))));
  const entries = applyChanges(stored.flat(), changes);

  const heads = Math.max(atLeast, headsFor(entries.length));
  const dealt = Array.from({ length: heads }, (): Entry[] => []);
  for (const entry of entries) dealt[shardOf(entry.card.id, heads)]?.push(entry);
  const added = await readHeads(ctx, headIdsOf(region, heads).slice(had));
  [...old, ...added].forEach((seen, index) => writePages(ctx, batch, seen, heads, dealt[index] ?? []));
  return heads;
}

/** Gives the head with the changes noted in it or, if its pages must be written again, all their entries. */
async function planFor(ctx: Context, seen: DocumentSnapshot<Head>, heads: number, changes: Changes) {
  const head = headIn(seen, heads);
  const recent: Changes = { ...JSON.parse(head.changes), ...changes };
  // A stay that leaves is taken out of the pages at once, or a quiet head would keep an erased listing for ever.
  return Object.keys(recent).length > CHANGES_PER_HEAD || Object.values(recent).includes(null)
    ? { seen, entries: applyChanges(await entriesUnder(ctx, seen.id, head), changes) }
    : { seen, head: { ...head, changes: JSON.stringify(recent) } };
}

async function changeRegion(
  ctx: Context,
  batch: WriteBatch,
  region: string,
  heads: number,
  changes: Changes,
): Promise<number> {
  if (!heads) return rewriteRegion(ctx, batch, region, 0, 1, changes);
  const byHead: Record<string, Changes> = {};
  for (const [id, entry] of Object.entries(changes))
    (byHead[`${region}_${shardOf(id, heads)}`] ??= {})[id] = entry;
  const touched = await readHeads(ctx, Object.keys(byHead));
  const plans = await Promise.all(touched.map((seen) => planFor(ctx, seen, heads, byHead[seen.id] ?? {})));

  if (plans.some(({ entries }) => entries && headsFor(entries.length * heads) > heads))
    return rewriteRegion(ctx, batch, region, heads, heads + 1, changes);
  for (const { seen, head, entries } of plans) {
    if (entries) writePages(ctx, batch, seen, heads, entries);
    else replaceUnchanged(batch, seen, head);
  }
  return heads;
}

/** Adds to a batch the writes that put these changes, given by region, into the index. */
export async function writeChanges(
  ctx: Context,
  batch: WriteBatch,
  directory: DocumentSnapshot<Directory>,
  byRegion: Record<string, Changes>,
) {
  const regions = regionsIn(directory.data());
  for (const [region, changes] of Object.entries(byRegion)) {
    const known = regions[region] ?? { heads: 0, countries: [] };
    regions[region] = {
      heads: await changeRegion(ctx, batch, region, known.heads, changes),
      countries: [
        ...new Set([...known.countries, ...changedEntries(changes).map((entry) => entry.card.countryCode)]),
      ],
    };
  }
  const updated = JSON.stringify(regions);
  if (updated !== directory.data()?.regions) replaceUnchanged(batch, directory, { regions: updated });
}
