const reactNative = require('@react-native/jest-preset/jest/resolver');
const worklets = require('react-native-worklets/jest/resolver');

/** Jest takes one resolver, and two libraries bring their own. */
module.exports = (request, options) =>
  worklets(request, {
    ...options,
    defaultResolver: (inner, innerOptions) =>
      reactNative(inner, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
