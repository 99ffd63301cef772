import { expect, test } from 'vitest';
import { createAppleChain } from '../../dev/standIns/stores/appleChain';
import { readBillingSettings } from '../../functions/src/billing/readBillingSettings';

test('with no settings, no store sells and nobody’s test purchases count', () => {
  expect(readBillingSettings({ PLAY_SERVICE_ACCOUNT: 'none' })).toEqual({
    stores: {},
  });
});

test('a half-configured store names what is missing', () => {
  expect(() => readBillingSettings({ PLAY_PACKAGE_NAME: 'test.app' })).toThrow(
    /PLAY_SERVICE_ACCOUNT/,
  );
  expect(() =>
    readBillingSettings({
      APPLE_BUNDLE_ID: 'test.app',
      APPLE_APP_ID: '12',
      APPLE_ROOT_CERTIFICATES: 'junk',
    }),
  ).toThrow(/APPLE_ROOT_CERTIFICATES/);
});

test('a release checks Apple’s certificates online and lists its reviewers', async () => {
  const { stores, reviewerIds } = readBillingSettings({
    APPLE_BUNDLE_ID: 'test.app',
    APPLE_APP_ID: '12',
    APPLE_ROOT_CERTIFICATES: (await createAppleChain()).root,
    REVIEWER_USER_IDS: 'ann, bob,',
  });
  expect(await stores.apple()).toMatchObject({
    appAppleId: 12,
    checksOnline: true,
  });
  expect(reviewerIds).toEqual(['ann', 'bob']);
});
