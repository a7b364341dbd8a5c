import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import type { ViewerStatus } from './protocol';
import { answerViewer, viewerPage, type PdfViewProps } from './viewer';

const privateWebView = ({ label, onError }: PdfViewProps): WebViewProps => ({
  accessibilityLabel: label,
  incognito: true,
  cacheEnabled: false,
  startInLoadingState: true,
  onError: () => onError(),
  // The library's own error view is in English and can show the link.
  renderError: () => <View />,
});

function SystemViewer(props: PdfViewProps) {
  return (
    <WebView
      {...privateWebView(props)}
      source={{ uri: props.url }}
      allowsLinkPreview={false}
      dataDetectorTypes="none"
      onHttpError={() => props.onError()}
      onContentProcessDidTerminate={() => props.onError()}
    />
  );
}

/** Android's WebView can't show a PDF by itself. */
function BundledViewer(props: PdfViewProps) {
  const webView = useRef<WebView>(null);
  const [pageUri, setPageUri] = useState<string | null>(null);
  const onPageMissing = useEffectEvent(() => props.onError());

  useEffect(() => {
    viewerPage()
      .downloadAsync()
      .then(
        ({ localUri }) => setPageUri(localUri),
        () => onPageMissing(),
      );
  }, []);

  if (!pageUri) return null;
  return (
    <WebView
      {...privateWebView(props)}
      ref={webView}
      source={{ uri: pageUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      onRenderProcessGone={() => props.onError()}
      onMessage={({ nativeEvent }) =>
        answerViewer(nativeEvent.data as ViewerStatus, props, (pdf) => webView.current?.postMessage(pdf))
      }
    />
  );
}

/** Shows the PDF at `url` inside the app, filling its parent. */
export function PdfView(props: PdfViewProps) {
  const Viewer = Platform.OS === 'ios' ? SystemViewer : BundledViewer;
  return (
    <View style={styles.fill}>
      <Viewer key={props.url} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
