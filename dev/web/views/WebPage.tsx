/** A sandboxed frame in place of the phone's web view. */

import React, {
  type ReactElement,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import { View } from 'react-native';
import type { WebPageProps } from '../../../src/platform';

// Comes first, so that the page's own content security policy does not yet apply.
const BRIDGE = `<script>ReactNativeWebView = { postMessage: message => parent.postMessage(message, '*') }</script>`;

const FILLING = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
} as const;

export const WebPage = ({
  ref,
  html,
  label,
  onMessage,
  style,
}: WebPageProps): ReactElement => {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message =>
        frame.current?.contentWindow?.postMessage(message, '*'),
    }),
    [],
  );

  useLayoutEffect(() => {
    const hear = ({ source, data }: MessageEvent<string>): void => {
      if (source === frame.current?.contentWindow) {
        onMessage(data);
      }
    };
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, [onMessage]);

  return (
    <View style={style}>
      <iframe
        ref={frame}
        title={label}
        sandbox="allow-scripts"
        tabIndex={-1}
        srcDoc={BRIDGE + html}
        style={FILLING}
      />
    </View>
  );
};
