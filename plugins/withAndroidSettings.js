// The two Android settings for which app.json has no key.
import plugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withGradleProperties, withPlugins } = plugins;

// AsyncStorage stops at 6 MB by default, which thousands of favorites with their notes can pass.
const STORAGE_MB = '64';

const withLargerStorage = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      STORAGE_MB,
    );
    return gradle;
  });

// The interface is in English, so it stays left to right whatever the phone's language.
const withoutMirroring = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifest;
  });

export default (config) => withPlugins(config, [withLargerStorage, withoutMirroring]);
