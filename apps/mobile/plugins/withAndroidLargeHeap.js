const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Raises the Java heap limit, typically from 256 MB to 512 MB. An import file can have 200 MB, and
 * expo-file-system holds two copies of it on that heap while it reads.
 */
module.exports = function withAndroidLargeHeap(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:largeHeap'] = 'true';
    return manifestConfig;
  });
};
