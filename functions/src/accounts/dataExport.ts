import { Timestamp, type DocumentData } from 'firebase-admin/firestore';
import type { User } from '@domain/accounts/user';
import { MEGABYTE } from '@domain/limits';
import { stamp, type Context } from '../core/context';
import { ownerOfLink, type FileRoute } from '../core/files';
import { need } from '../core/store';
import { photoBytes, type Photo } from '../media/photos';
import { holdingsOf } from './personalData';

// Cloud Functions cuts a streamed reply off at 10 MB, and pictures do not compress as the rest does.
const ROOM_FOR_PICTURES = 4 * MEGABYTE;

const readable = (record: unknown) =>
  `\n${JSON.stringify(
    record,
    (_, value: unknown) => (value instanceof Timestamp ? value.toDate().toISOString() : value),
    2,
  )}`.replaceAll('\n', '\n    ');

/** Every photo is given by its address. The profile's is also enclosed, as are unpublished ones while they fit. */
function pictureEncloser(ctx: Context) {
  let room = ROOM_FOR_PICTURES;
  return async ({ id, isPublic, listingId }: Photo) => {
    if (isPublic || (listingId && room <= 0)) return {};
    const bytes = await photoBytes(ctx, id, 'card');
    room -= bytes?.length ?? 0;
    return { webpBase64: bytes?.toString('base64') };
  };
}

/** Written piece by piece, so that a long history takes no more memory than a short one. */
async function* writeExport(ctx: Context, user: User): AsyncGenerator<string> {
  yield `{\n  "exportedAt": "${stamp(ctx)}"`;
  const enclose = pictureEncloser(ctx);
  let section = '';
  for await (const { name, place, docs } of holdingsOf(ctx, user)) {
    const records = await Promise.all(
      docs.map(async (doc) => {
        const data = doc.data() as DocumentData;
        const shown = place.show ? await place.show(data, user.id, ctx) : data;
        return shown ? [{ id: doc.id, ...shown }] : [];
      }),
    );
    for (const record of records.flat()) {
      const lead = name === section ? ',' : `${section && '\n  ]'},\n  "${name}": [`;
      section = name;
      yield lead + readable({ ...record, ...(name === 'photos' && (await enclose(record as Photo))) });
    }
  }
  yield '\n  ]\n}\n';
}

export const dataExportFile: FileRoute = async (ctx, request) => ({
  type: 'application/json',
  body: writeExport(ctx, await need(ctx.store.users.doc(await ownerOfLink(ctx, request)))),
});
