import { toMajor } from '@domain/money/amounts';
import type { Context } from '../core/context';
import { csvHeader, csvRows } from '../core/csv';
import { ownerOfLink, type FileRoute } from '../core/files';
import { pagesOf } from '../core/paging';

async function* writeEarnings(ctx: Context, hostId: string, year: string): AsyncGenerator<string> {
  yield csvHeader(['reference', 'listing', 'checkIn', 'checkOut', 'currency', 'expected', 'due', 'paid']);
  const inYear = ctx.store.settlements
    .where('hostId', '==', hostId)
    .where('checkOut', '>=', `${year}-01-01`)
    .where('checkOut', '<=', `${year}-12-31`);
  for await (const docs of pagesOf(inYear)) {
    yield csvRows(
      docs.map((doc) => {
        const { reference, title, checkIn, checkOut, currency, expected, earned, paid } = doc.data();
        return [
          reference,
          title,
          checkIn,
          checkOut,
          currency,
          ...[expected, earned - paid, paid].map((amount) => toMajor(amount, currency)),
        ];
      }),
    );
  }
}

export const earningsFile: FileRoute = async (ctx, request) => ({
  type: 'text/csv',
  body: writeEarnings(ctx, await ownerOfLink(ctx, request), request.ids[0] ?? ''),
});
