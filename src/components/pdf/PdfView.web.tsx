import { useEffectEvent, useLayoutEffect, useRef, type CSSProperties } from 'react';
import type { ViewerStatus } from './protocol';
import { answerViewer, viewerPage, type PdfViewProps } from './viewer';

const fill: CSSProperties = { flex: 1, width: '100%', minHeight: 0, border: 0 };

/** Shows the PDF at `url` through the bundled viewer, since phone browsers show none in a frame. */
export function PdfView(props: PdfViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  const onMessage = useEffectEvent(({ source, data }: MessageEvent<ViewerStatus>) => {
    const viewer = frame.current?.contentWindow;
    // A sandboxed frame has no origin that could be named as the target.
    if (viewer && source === viewer) answerViewer(data, props, (pdf) => viewer.postMessage(pdf, '*'));
  });

  // A layout effect is listening before the frame can load and say that it is ready.
  useLayoutEffect(() => {
    const listener = (event: MessageEvent<ViewerStatus>) => onMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      key={props.url}
      ref={frame}
      title={props.label}
      src={viewerPage().uri}
      sandbox="allow-scripts"
      style={fill}
    />
  );
}
