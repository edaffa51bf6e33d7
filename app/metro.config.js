const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { hasFirebase } = require('./native/firebase.js');

const resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    hasFirebase(platform)
      ? name.replace(/\/crashReports\.js$/, '/crashReports.firebase.js')
      : name,
    platform,
  );

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // contract/ and the hoisted node_modules are one level up.
  watchFolders: [path.dirname(__dirname)],
  resolver: { resolveRequest },
});
