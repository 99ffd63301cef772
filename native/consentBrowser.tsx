import { openAuthSessionAsync } from 'expo-web-browser';
import { WebView } from 'react-native-webview';
import type { ConsentBrowser, ConsentViewProps } from '../src/device/signIn';

/** Anything outside this list is handed to other apps before `shouldLoad` sees it. */
const ALL_ORIGINS = ['*'];

function ConsentWebView({
  url,
  returnUrl,
  onNavigate,
  onReturn,
}: ConsentViewProps) {
  function shouldLoad(request: { url: string }): boolean {
    if (request.url.startsWith(returnUrl)) {
      onReturn(request.url);
      return false;
    }
    return /^(https?|about):/.test(request.url);
  }
  return (
    <WebView
      source={{ uri: url }}
      incognito
      startInLoadingState
      setSupportMultipleWindows={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={shouldLoad}
      onNavigationStateChange={state => onNavigate(state.url)}
    />
  );
}

export const consentBrowser: ConsentBrowser = {
  View: ConsentWebView,
  async openSystemSheet(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
};
