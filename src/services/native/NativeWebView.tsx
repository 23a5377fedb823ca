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
  return (
    <WebView
      accessibilityLabel={label}
      source={{uri: url}}
      originWhitelist={ALL_ORIGINS}
      // Android would load a 3-D Secure popup into a detached, invisible web view.
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={request =>
        isInlineDocument(request.url) || shouldLoadUrl(request.url)
      }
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

// iOS also reports the inline frames that a checkout page creates for its card fields.
function isInlineDocument(url: string): boolean {
  return /^(about|blob|data):/.test(url);
}
