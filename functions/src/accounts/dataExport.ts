import { Timestamp, type DocumentData } from 'firebase-admin/firestore';
import type { User } from '@domain/accounts/user';
import { stamp, type Context } from '../core/context';
import { ownerOfLink, type FileRoute } from '../core/files';
import { need } from '../core/store';
import { holdingsOf } from './personalData';

const readable = (record: unknown) =>
  JSON.stringify(
    record,
    (_, value: unknown) => (value instanceof Timestamp ? value.toDate().toISOString() : value),
    2,
  ).replace(/^/gm, '    ');

/** Written piece by piece, so that a long history takes no more memory than a short one. */
async function* writeExport(ctx: Context, user: User): AsyncGenerator<string> {
  yield `{\n  "exportedAt": "${stamp(ctx)}"`;
  let section = '';
  for await (const { name, place, docs } of holdingsOf(ctx, user)) {
    for (const doc of docs) {
      const data = doc.data() as DocumentData;
      const shown = place.show ? await place.show(data, ctx) : data;
      if (!shown) continue;
      const lead = name === section ? ',\n' : `${section && '\n  ]'},\n  "${name}": [\n`;
      section = name;
      yield lead + readable({ id: doc.id, ...shown });
    }
  }
  yield '\n  ]\n}\n';
}

export const dataExportFile: FileRoute = async (ctx, request) => ({
  type: 'application/json',
  body: writeExport(ctx, await need(ctx.store.users.doc(await ownerOfLink(ctx, request)))),
});
