const { existsSync } = require('node:fs');
const path = require('node:path');

// Firebase breaks a build that lacks its file, so it is linked only for a
// platform that has one. Gradle and the Podfile look for the same files.
const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/FleetField/GoogleService-Info.plist',
};

const hasFirebase = platform =>
  platform in FIREBASE_FILES &&
  existsSync(path.join(__dirname, '..', FIREBASE_FILES[platform]));

module.exports = { FIREBASE_FILES, hasFirebase };
