import { statusCodes } from '@react-native-google-signin/google-signin';
import { fireEvent, render, screen } from '@testing-library/react-native';
import apple from 'expo-apple-authentication/build/ExpoAppleAuthentication';
import crypto from 'expo-crypto/build/ExpoCrypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { NativeModules } from 'react-native';
import { consentBrowser } from '../../native/consentBrowser';
import { appleSignIn, googleSignIn } from '../../native/providerSignIn';
import { APP_RETURN_URL } from '../../native/releaseSettings';

jest.mock('expo-web-browser');
const { NativeModule: google } = jest.requireMock(
  '../../node_modules/@react-native-google-signin/google-signin/lib/module/spec/NativeGoogleSignin',
);

const CONSENT_URL = 'https://platform.invalid/consent';
const RETURNED = `${APP_RETURN_URL}?code=1`;

test('Apple gets the nonce’s hash, and Firebase the raw one', async () => {
  crypto.randomUUID.mockReturnValue('raw');
  crypto.digestStringAsync.mockImplementation(
    async (algorithm, text) => `${algorithm} of ${text}`,
  );
  apple.requestAsync.mockResolvedValueOnce({
    user: 'ada',
    identityToken: 'token',
    authorizationCode: 'code',
    fullName: { givenName: 'Ada', familyName: null },
  });
  expect(await appleSignIn.requestToken()).toEqual({
    idToken: 'token',
    rawNonce: 'raw',
    name: 'Ada',
    authorizationCode: 'code',
  });
  expect(apple.requestAsync.mock.lastCall[0].nonce).toBe('SHA-256 of raw');
});

test('Google is asked for a token for the web client, with its last account forgotten', async () => {
  expect(await googleSignIn('web-client').requestToken()).toEqual({
    idToken: 'mockIdToken',
    name: 'mockFullName',
  });
  expect(google.configure).toHaveBeenCalledWith({ webClientId: 'web-client' });
  expect(google.signOut).toHaveBeenCalled();
});

test.each([
  ['Apple', appleSignIn, apple.requestAsync, 'ERR_REQUEST_CANCELED'],
  [
    'Google',
    googleSignIn('web-client'),
    google.signIn,
    statusCodes.SIGN_IN_CANCELLED,
  ],
])(
  'backing out of %s is no failure, and anything else is',
  async (_, signIn, ask, code) => {
    ask.mockRejectedValueOnce(Object.assign(new Error(), { code }));
    expect(await signIn.requestToken()).toBeNull();
    ask.mockRejectedValueOnce(new Error('Down'));
    await expect(signIn.requestToken()).rejects.toThrow('Down');
  },
);

test('the consent view loads web pages, catches the return and opens no other app', () => {
  const onReturn = jest.fn();
  render(
    <consentBrowser.View
      url={CONSENT_URL}
      returnUrl={APP_RETURN_URL}
      onNavigate={jest.fn()}
      onReturn={onReturn}
    />,
  );
  const view = screen.UNSAFE_getByType('RNCWebView');
  for (const url of [CONSENT_URL, 'intent://other', RETURNED]) {
    fireEvent(view, 'shouldStartLoadWithRequest', {
      nativeEvent: { url, lockIdentifier: 1 },
    });
  }
  const { calls } =
    NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock;
  expect(calls.map(([loads]) => loads)).toEqual([true, false, false]);
  expect(onReturn.mock.calls).toEqual([[RETURNED]]);
});

test('the system’s sheet gives the returned address, or null when closed', async () => {
  const open = () =>
    consentBrowser.openSystemSheet(CONSENT_URL, APP_RETURN_URL);
  openAuthSessionAsync
    .mockResolvedValueOnce({ type: 'success', url: RETURNED })
    .mockResolvedValueOnce({ type: 'dismiss' });
  expect([await open(), await open()]).toEqual([RETURNED, null]);
});
