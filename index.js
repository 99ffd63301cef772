import './native/polyfills';
import { phoneDevice } from './native/device';
import { registerApp } from './native/registerApp';
import { readReleaseSettings } from './native/releaseSettings';
import stated from './settings.json';

const { googleWebClientId, ...settings } = readReleaseSettings(stated);

registerApp({ settings, device: phoneDevice(googleWebClientId) });
