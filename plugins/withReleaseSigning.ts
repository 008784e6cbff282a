import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const DEBUG_KEY_IN_RELEASE = /\/\/ Caution! In production[^]*?signingConfig signingConfigs\.debug/;
const RELEASE_KEY = "signingConfig signingConfigs.findByName('release')";

const SIGNING_CONFIGS = `signingConfigs {
        if (findProperty('SAMBUNG_KEYSTORE_FILE')) {
            release {
                storeFile file(findProperty('SAMBUNG_KEYSTORE_FILE'))
                storePassword findProperty('SAMBUNG_KEYSTORE_PASSWORD')
                keyAlias findProperty('SAMBUNG_KEY_ALIAS')
                keyPassword findProperty('SAMBUNG_KEY_PASSWORD')
            }
        }`;

function addReleaseSigning(buildGradle: string): string {
  if (buildGradle.includes(RELEASE_KEY)) return buildGradle;
  if (!DEBUG_KEY_IN_RELEASE.test(buildGradle)) {
    throw new Error(`android/app/build.gradle does not match ${DEBUG_KEY_IN_RELEASE}`);
  }
  return buildGradle
    .replace(DEBUG_KEY_IN_RELEASE, RELEASE_KEY)
    .replace('signingConfigs {', SIGNING_CONFIGS);
}

/** Signs Android releases with the keystore in the Gradle properties, or leaves them unsigned. */
const withReleaseSigning: ConfigPlugin = config =>
  withAppBuildGradle(config, modConfig => {
    modConfig.modResults.contents = addReleaseSigning(modConfig.modResults.contents);
    return modConfig;
  });

export default withReleaseSigning;
