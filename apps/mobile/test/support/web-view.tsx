import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const postMessageToPage = jest.fn();

/** A stand-in for react-native-webview that loads nothing. */
export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ postMessage: postMessageToPage }));
  return <View testID="web-view" {...props} />;
}
