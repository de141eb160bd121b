import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { useServices } from '../../../api/services';
import page from './page.json';
import type { PageHostProps } from './protocol';

export const canHostPage: (pageOrigin?: string) => boolean = () => true;

export function PageHost({ ref, title, onMessage, onError }: PageHostProps): ReactNode {
  // Baidu checks a browser key against the Referer, so the page takes the server's origin.
  const baseUrl = new URL('/', useServices().apiUrl).href;
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={title}
      source={{ html: page.html, baseUrl }}
      style={styles.webView}
      scrollEnabled={false}
      nestedScrollEnabled
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      // A link in the page, such as Baidu's logo, must not replace the map.
      onShouldStartLoadWithRequest={({ url }) => url === baseUrl || url === 'about:blank'}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
