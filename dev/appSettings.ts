import type { AppSettings } from '../src/device/settings';
import type { ProviderSignIn } from '../src/device/signIn';
import {
  functionsUrlOf,
  HOST,
  originOf,
  PROJECT_ID,
  type Ports,
} from './ports';

export function devAppSettings(ports: Ports, returnUrl: string): AppSettings {
  return {
    firebase: { apiKey: 'demo-key', projectId: PROJECT_ID },
    functionsUrl: functionsUrlOf(ports),
    returnUrl,
    termsUrl: `${originOf(ports.standIns)}/legal/terms`,
    privacyUrl: `${originOf(ports.standIns)}/legal/privacy`,
    emulators: {
      host: HOST,
      authPort: ports.auth,
      firestorePort: ports.firestore,
    },
  };
}

/** The Auth emulator takes plain JSON in place of a signed token. */
export function standInProviderSignIn(
  provider: ProviderSignIn['provider'],
): ProviderSignIn {
  const claims = {
    sub: `${provider}-demo`,
    email: `robin@${provider}.test`,
    email_verified: true,
  };
  return {
    provider,
    requestToken: async () => ({
      idToken: JSON.stringify(claims),
      name: 'Robin Vale',
      authorizationCode:
        provider === 'apple' ? `code-${Date.now()}` : undefined,
    }),
  };
}
