const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

/** React Native and Worklets each need their own resolver, and Jest accepts only one. */
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
