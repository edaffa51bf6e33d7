const { FIREBASE_FILES, hasFirebase } = require('./native/firebase.js');

// A platform set to null is not autolinked.
const platforms = Object.fromEntries(
  Object.keys(FIREBASE_FILES)
    .filter(platform => !hasFirebase(platform))
    .map(platform => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
