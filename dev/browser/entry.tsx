import brandFont from '@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Brands.ttf';
import iconFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { loadAsync } from 'expo-font';
import { indexedDBLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createRuntime } from '../../src/data/runtime';
import { devAppSettings, standInProviderSignIn } from '../appSettings';
import { devBilling } from '../billing';
import { browserReturnUrlOf, portsFrom } from '../ports';
import { manualBackground } from './background';
import { framedConsentBrowser } from './consentBrowser';
import { inputDateTimePicker } from './dateTimePicker';
import { browserFiles } from './files';
import { trayNotifications } from './notifications';
import { keepFilesForOffline, watchBrowserConnectivity } from './offline';
import { indexedDbStorage } from './storage';

const ports = portsFrom(Number(location.port));
const vendor = navigator.userAgent.includes('Android') ? 'google' : 'apple';

const runtime = createRuntime({
  settings: devAppSettings(ports, browserReturnUrlOf(ports)),
  device: {
    storage: indexedDbStorage,
    authPersistence: indexedDBLocalPersistence,
    watchConnectivity: watchBrowserConnectivity,
    background: manualBackground,
    providerSignIn: standInProviderSignIn(vendor),
    ...devBilling(ports, vendor),
    dateTimePicker: inputDateTimePicker,
    files: browserFiles,
    consentBrowser: framedConsentBrowser,
    notifications: trayNotifications,
  },
});

void keepFilesForOffline();

// On a phone the icon packages load their own fonts.
void loadAsync({ Ionicons: iconFont, 'FontAwesome6Brands-Regular': brandFont });

createRoot(document.getElementById('root') as HTMLElement).render(
  <App runtime={runtime} />,
);
