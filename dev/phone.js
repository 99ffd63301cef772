import '../native/polyfills';
import { Platform } from 'react-native';
import { phoneDevice } from '../native/device';
import { registerApp } from '../native/registerApp';
import { APP_RETURN_URL } from '../native/releaseSettings';
import { devAppSettings, standInProviderSignIn } from './appSettings';
// Written by `npm run dev -- ios` or `android`.
import ports from '../build/phone-ports.json';

registerApp({
  settings: devAppSettings(ports, APP_RETURN_URL),
  device: {
    ...phoneDevice(''),
    providerSignIn: standInProviderSignIn(
      Platform.OS === 'ios' ? 'apple' : 'google',
    ),
  },
});
