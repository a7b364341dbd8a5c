import { refuse } from '@domain/errors';
import { id } from '@domain/operations/fields';
import { dataExportFile } from './accounts/dataExport';
import { calendarFile } from './calendars/exportFile';
import type { Context } from './core/context';
import type { FileReply, FileRoute } from './core/files';
import { earningsFile } from './earnings/exportFile';
import { invoiceFile } from './invoices/invoiceFile';
import { photoFile } from './media/photos';

const routes = new Map<string, { ids: number; serve: FileRoute }>([
  ['photos', { ids: 2, serve: photoFile }],
  ['calendars', { ids: 2, serve: calendarFile }],
  ['invoices', { ids: 1, serve: invoiceFile }],
  ['earnings', { ids: 1, serve: earningsFile }],
  ['account', { ids: 0, serve: dataExportFile }],
]);

export async function serveFile(ctx: Context, path: string, token: string): Promise<FileReply> {
  const [, kind = '', ...ids] = path.replace(/\.ics$/, '').split('/');
  const route = routes.get(kind);
  if (route?.ids !== ids.length || !ids.every((part) => id.safeParse(part).success)) refuse('not_found');
  return route.serve(ctx, { path, ids, token });
}
