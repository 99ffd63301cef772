import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import type { Device } from '../src/device';
import { background } from './background';
import { watchConnectivity } from './connectivity';
import { consentBrowser } from './consentBrowser';
import { dateTimePicker } from './dateTimePicker';
import { files } from './files';
import { phoneNotifications } from './notifications';
import { appleSignIn, googleSignIn } from './providerSignIn';

export function phoneDevice(googleWebClientId: string): Device {
  return {
    storage: AsyncStorage,
    authPersistence: getReactNativePersistence(AsyncStorage),
    watchConnectivity,
    providerSignIn:
      Platform.OS === 'ios' ? appleSignIn : googleSignIn(googleWebClientId),
    consentBrowser,
    dateTimePicker,
    files,
    notifications: phoneNotifications(),
    background,
  };
}
