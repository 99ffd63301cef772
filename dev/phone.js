import '../native/polyfills';
import { Platform } from 'react-native';
import { phoneDevice } from '../native/device';
import { registerApp } from '../native/registerApp';
import { APP_RETURN_URL } from '../native/releaseSettings';
import { devAppSettings, standInProviderSignIn } from './appSettings';
import { devBilling } from './billing';
// Written by `npm run dev -- ios` or `android`.
import ports from '../build/phone-ports.json';

const vendor = Platform.OS === 'ios' ? 'apple' : 'google';

registerApp({
  settings: devAppSettings(ports, APP_RETURN_URL),
  device: {
    ...phoneDevice(''),
    providerSignIn: standInProviderSignIn(vendor),
    ...devBilling(ports, vendor),
  },
});
