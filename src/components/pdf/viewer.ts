import { Asset } from 'expo-asset';
import type { ViewerStatus } from './protocol';

export interface PdfViewProps {
  url: string;
  label: string;
  onError: () => void;
}

/** The page that `scripts/pdf-viewer` builds. As an asset, it keeps pdf.js out of the JavaScript bundle. */
export const viewerPage = (): Asset => Asset.fromModule(require('../../../assets/generated/pdf-viewer.html'));

async function fetchAsBase64(url: string): Promise<string> {
  const response = await fetch(url, { credentials: 'omit' });
  if (!response.ok) throw new Error(`The PDF's link answered with status ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Acts on a message from the viewer page. The PDF passes through memory only, so it leaves no file behind. */
export function answerViewer(
  status: ViewerStatus,
  { url, onError }: PdfViewProps,
  send: (pdf: string) => void,
): void {
  if (status === 'ready') fetchAsBase64(url).then(send, () => onError());
  if (status === 'failed') onError();
}
