// With the worker's code in the page, pdf.js runs it in place and has no second file to load.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { ViewerStatus } from '@/components/pdf/protocol';

declare const window: Window & { ReactNativeWebView?: { postMessage(message: string): void } };

/** Pages are drawn once, with enough pixels to stay sharp when pinched to this size. */
const SHARP_ZOOM = 3;
/** A4 at 300 dots per inch, which is within every phone's limit for a canvas. */
const MAX_CANVAS_WIDTH = 2480;
/** A WebView can report no width until it has been laid out. */
const MIN_SCREEN_WIDTH = 320;

function tell(status: ViewerStatus): void {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(status);
  else if (window.parent !== window) window.parent.postMessage(status, '*');
}

/** A picture says nothing to a screen reader, so the page's words go next to it, out of sight. */
async function transcriptOf(page: PDFPageProxy): Promise<HTMLElement> {
  const { items } = await page.getTextContent();
  const text = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
  const transcript = Object.assign(document.createElement('div'), { className: 'transcript' });
  for (const textContent of text.split('\n')) {
    transcript.append(Object.assign(document.createElement('p'), { textContent }));
  }
  return transcript;
}

async function pictureOf(page: PDFPageProxy): Promise<HTMLImageElement> {
  const screenPixels = Math.max(window.innerWidth, MIN_SCREEN_WIDTH) * window.devicePixelRatio;
  const width = Math.min(screenPixels * SHARP_ZOOM, MAX_CANVAS_WIDTH);
  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement('canvas'), { width, height: viewport.height });
  const canvasContext = canvas.getContext('2d');
  if (!canvasContext) throw new Error('No canvas is available to draw the page on');
  await page.render({ canvasContext, viewport }).promise;
  // A browser shrinks an image smoothly, where it would drop a canvas's thin strokes.
  return Object.assign(new Image(), { src: canvas.toDataURL(), alt: '' });
}

async function show(base64: string): Promise<void> {
  const data = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  const pdf = await getDocument({ data, isEvalSupported: false }).promise;
  const sheets: HTMLElement[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const sheet = document.createElement('section');
    sheet.append(await pictureOf(page), await transcriptOf(page));
    sheets.push(sheet);
  }
  document.body.replaceChildren(...sheets);
  await pdf.destroy();
}

window.addEventListener(
  'message',
  ({ source, data }: MessageEvent<unknown>) => {
    if ((source && source !== window.parent) || typeof data !== 'string') return;
    show(data).then(
      () => tell('shown'),
      () => tell('failed'),
    );
  },
  // On Android the message is sent to the document and doesn't bubble.
  { capture: true },
);
tell('ready');
