// Run by Gradle and Xcode before a release build.
const { serverUrl } = require('../build-settings.json');

if (!/^https:\/\/[^\s/]/i.test(serverUrl.trim())) {
  console.error(
    `error: A release needs an https server, but serverUrl in app/build-settings.json is "${serverUrl}".`,
  );
  process.exit(1);
}
