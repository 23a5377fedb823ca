import {Text, View} from 'react-native';
import type {WebViewProps} from '../../src/services/platform';

/**
 * Displays `url` as text. Query it by its label, then `fireEvent(webView, 'load')`,
 * `fireEvent(webView, 'error')` or `fireEvent(webView, 'navigate', url)`.
 */
export function FakeWebView({url, label, shouldLoadUrl}: WebViewProps) {
  const eventHandlers = {onNavigate: shouldLoadUrl};
  return (
    <View aria-label={label} {...eventHandlers}>
      <Text>{url}</Text>
    </View>
  );
}
