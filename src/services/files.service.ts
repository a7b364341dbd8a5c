import { refuse } from '@domain/errors';
import { saveFile } from '@/device/files';
import { firebase } from './firebase';

export const fileUrl = (path: string): string => `${firebase().backend.functionsUrl}/files${path}`;

export async function downloadFile(path: string, name: string, mimeType: string): Promise<void> {
  const response = await fetch(fileUrl(path)).catch(() => refuse('offline'));
  if (!response.ok) refuse('unexpected');
  await saveFile(name, mimeType, new Uint8Array(await response.arrayBuffer()));
}
