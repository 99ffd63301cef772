import { GoogleSignin } from '@react-native-google-signin/google-signin';
import {
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import type { ProviderSignIn } from '../src/device/signIn';

export const appleSignIn: ProviderSignIn = {
  provider: 'apple',
  async requestToken() {
    // Apple signs the hash, and Firebase checks it against the raw value.
    const rawNonce = randomUUID();
    try {
      const { identityToken, authorizationCode, fullName } = await signInAsync({
        requestedScopes: [
          AppleAuthenticationScope.FULL_NAME,
          AppleAuthenticationScope.EMAIL,
        ],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
      });
      const name = [fullName?.givenName, fullName?.familyName]
        .filter(Boolean)
        .join(' ');
      return identityToken
        ? {
            idToken: identityToken,
            rawNonce,
            name: name || undefined,
            authorizationCode: authorizationCode ?? undefined,
          }
        : null;
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') {
        return null;
      }
      throw error;
    }
  },
};

export function googleSignIn(webClientId: string): ProviderSignIn {
  return {
    provider: 'google',
    async requestToken() {
      GoogleSignin.configure({ webClientId });
      await GoogleSignin.hasPlayServices();
      // Otherwise Google picks the last account again without asking.
      await GoogleSignin.signOut();
      const { data } = await GoogleSignin.signIn();
      return data?.idToken
        ? { idToken: data.idToken, name: data.user.name ?? undefined }
        : null;
    },
  };
}
