const presetResolver = require('@react-native/jest-preset/jest/resolver.js');
const reanimatedResolver = require('react-native-reanimated/jest/resolver.js');

// Jest takes one resolver, and both of these are needed.
module.exports = (request, { defaultResolver, ...options }) =>
  reanimatedResolver(request, {
    ...options,
    defaultResolver: (name, narrowed) =>
      presetResolver(name, { ...narrowed, defaultResolver }),
  });
