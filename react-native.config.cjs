const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasFirebase = existsSync(join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  // Crashlytics's symbol upload fails the Xcode build when Firebase's settings file is missing.
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
