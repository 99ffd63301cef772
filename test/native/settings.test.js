import { readReleaseSettings } from '../../native/releaseSettings';
import settings from './support/settings';

jest.mock('../../settings.json', () => ({
  ...require('./support/settings'),
  firebase: { apiKey: '', projectId: '' },
  termsUrl: '',
}));
// The entry must fail before it needs a screen.
jest.mock('../../native/registerApp', () => ({}));

test('the release entry names every missing setting', () => {
  expect(() => require('../../index')).toThrow(
    'Set firebase.apiKey, firebase.projectId, termsUrl in settings.json. See docs/deploying.md.',
  );
});

test('the server’s address must be https, and loses its final slash', () => {
  expect(() =>
    readReleaseSettings({
      ...settings,
      functionsUrl: 'http://functions.invalid',
    }),
  ).toThrow('Set functionsUrl');
  expect(readReleaseSettings(settings).functionsUrl).toBe(
    'https://functions.invalid',
  );
});

test('a release cannot be pointed at emulators', () => {
  expect(
    readReleaseSettings({ ...settings, emulators: {} }),
  ).not.toHaveProperty('emulators');
});
