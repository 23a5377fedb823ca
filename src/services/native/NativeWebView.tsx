import {Platform} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {WebView} from 'react-native-webview';
import type {WebViewProps} from '../platform';

// URLs outside originWhitelist bypass onShouldStartLoadWithRequest, and bank links use any scheme.
const ALL_ORIGINS = ['*'];

export function NativeWebView({
  url,
  label,
  shouldLoadUrl,
  onLoad,
  onError,
}: WebViewProps) {
  const keyboardInset = useKeyboardInset();
  return (
    <WebView
      accessibilityLabel={label}
      containerStyle={{marginBottom: keyboardInset}}
      source={{uri: url}}
      originWhitelist={ALL_ORIGINS}
      // Android would load a 3-D Secure popup into a detached, invisible web view.
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={request => shouldLoadUrl(request.url)}
      onLoad={() => onLoad()}
      onError={event => {
        // Suppresses the library's own untranslated error page.
        event.preventDefault();
        onError();
      }}
      onHttpError={() => onError()}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
    />
  );
}

/**
 * Returns the height that the keyboard covers above the bottom safe area, where the web view ends.
 * Android does not resize an edge-to-edge window for the keyboard. WKWebView insets its own content.
 */
function useKeyboardInset(): number {
  const keyboardHeight = useKeyboardState(state => state.height);
  const {bottom} = useSafeAreaInsets();
  return Platform.OS === 'android' ? Math.max(0, keyboardHeight - bottom) : 0;
}
