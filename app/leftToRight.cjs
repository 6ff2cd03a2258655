const { withAndroidManifest } = require('expo/config-plugins');

// The app is in English, and Android would mirror it on a phone set to Arabic or Hebrew.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest.application[0].$['android:supportsRtl'] = 'false';
    return mod;
  });
