import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { WebView } from 'react-native-webview';
import type { ConsentBrowser, ConsentViewProps } from '../src/device/signIn';
import { layout } from '../src/theme/measures';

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
    // Drawn edge to edge, Android's web view does not make room for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={layout.fill}
    >
      <WebView
        source={{ uri: url }}
        incognito
        startInLoadingState
        setSupportMultipleWindows={false}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={shouldLoad}
        onNavigationStateChange={state => onNavigate(state.url)}
      />
    </KeyboardAvoidingView>
  );
}

export const consentBrowser: ConsentBrowser = {
  View: ConsentWebView,
  async openSystemSheet(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
};
