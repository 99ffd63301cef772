/** These need only their ES modules converted, which takes Babel most of a minute. */
const PLAIN_MODULES = [
  '@?firebase',
  '@notifee',
  '@react-navigation',
  '@shopify/flash-list',
  'nanoid',
  'react-native-reanimated',
  'react-native-svg',
  'stemmer',
].join('|');
const NEED_BABEL = '@?react-native|@?expo|@gorhom';

const project = platform => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.js'],
  resolver: '<rootDir>/test/native/support/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/node_modules/@react-native-documents/picker/jest/build/jest/setup.js',
    '<rootDir>/node_modules/@react-native-google-signin/google-signin/jest/build/jest/setup.js',
    '<rootDir>/test/native/support/nativeModules.js',
  ],
  transform: {
    [`node_modules/(${PLAIN_MODULES})/.*\\.(m?js|tsx?)$`]:
      '<rootDir>/test/native/support/esbuildTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${PLAIN_MODULES}|${NEED_BABEL})`],
  clearMocks: true,
});

module.exports = {
  projects: [project('ios'), project('android')],
  maxWorkers: 2,
  // The first test to draw a screen also compiles it.
  testTimeout: 180_000,
};
