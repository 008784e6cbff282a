/* global __dirname */
const { existsSync } = require('node:fs');
const path = require('node:path');

const hasFirebaseFiles = existsSync(path.join(__dirname, 'google-services.json'));
const unlinked = { platforms: { android: null, ios: null } };

// Firebase's native modules fail to build without the operator's configuration files.
module.exports = {
  dependencies: hasFirebaseFiles
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
