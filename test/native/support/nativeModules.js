import { NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Expo's preset poses as Expo Go, which has no background tasks.
jest.mock('expo/src/environment/ExpoGo');

const nativeModule = (methods, constants = {}) => ({
  ...constants,
  getConstants: () => constants,
  ...Object.fromEntries(
    ['addListener', 'removeListeners', ...methods].map(name => [
      name,
      jest.fn(async () => {}),
    ]),
  ),
});

// Only the native halves of these are replaced, so the libraries' own checks of their arguments run.
Object.assign(NativeModules, {
  NotifeeApiModule: nativeModule(
    [
      'cancelAllNotifications',
      'cancelTriggerNotifications',
      'createChannel',
      'createTriggerNotification',
      'displayNotification',
      'getInitialNotification',
      'requestPermission',
    ],
    { ANDROID_API_LEVEL: 36 },
  ),
  ReactNativeBlobUtil: nativeModule(
    ['fetchBlob', 'fetchBlobForm', 'readFile', 'stat', 'unlink', 'writeFile'],
    { CacheDir: '/app cache' },
  ),
  ImagePicker: nativeModule(['launchImageLibrary']),
  RNCDatePicker: nativeModule(['open', 'dismiss']),
  RNCTimePicker: nativeModule(['open', 'dismiss']),
  RNCMaterialDatePicker: nativeModule([]),
  RNCMaterialTimePicker: nativeModule([]),
  RNCWebViewModule: nativeModule(['shouldStartLoadWithLockIdentifier']),
});

NativeModules.NotifeeApiModule.requestPermission.mockResolvedValue({
  authorizationStatus: 1,
});

global.fetch = jest.fn(() =>
  Promise.reject(new TypeError('Network request failed')),
);
