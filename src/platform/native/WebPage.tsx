/** A self-contained page in a web view that cannot navigate, store anything or read files. */

import {
  useImperativeHandle,
  useReducer,
  useRef,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../views';

// The library sends any address outside this list to the browser, without asking `isOwnPage`.
const EVERY_ORIGIN = ['*'];
const isOwnPage = ({ url }: { url: string }): boolean => url === 'about:blank';

export const WebPage = ({
  ref,
  html,
  label,
  onMessage,
  style,
}: WebPageProps): ReactElement => {
  const webView = useRef<WebView>(null);
  // The system may end the page's process to free memory, which leaves the view blank for good.
  const [generation, restart] = useReducer((count: number) => count + 1, 0);

  useImperativeHandle(
    ref,
    () => ({
      // The library's own postMessage reaches `document` on Android and `window` on iOS.
      postMessage: data => {
        const event = `new MessageEvent('message', ${JSON.stringify({
          data,
        })})`;
        webView.current?.injectJavaScript(`window.dispatchEvent(${event});`);
      },
    }),
    [],
  );

  return (
    <WebView
      key={generation}
      ref={webView}
      source={{ html }}
      accessibilityLabel={label}
      onMessage={event => onMessage(event.nativeEvent.data)}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      domStorageEnabled={false}
      allowsLinkPreview={false}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      automaticallyAdjustContentInsets={false}
      containerStyle={[styles.container, style]}
      style={styles.page}
    />
  );
};

// Shows the paper, not a white flash, until the page has drawn.
const SEE_THROUGH = 'transparent';

const styles = StyleSheet.create({
  container: { flex: 0 },
  page: { backgroundColor: SEE_THROUGH },
});
