const { withDangerousMod } = require('expo/config-plugins');
const withoutAndroidTransfer = require('./scripts/without-android-transfer');

// Android's map view needs a key, which is a setting and so cannot stand in app.json.
const mapsKey = process.env.ANDROID_MAPS_KEY;

/** Runs only when the Android project is generated. Without a key, that build would crash at its first map. */
const withMapsKeyCheck = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      if (!mapsKey) throw new Error('Set ANDROID_MAPS_KEY before building for Android.');
      return mod;
    },
  ]);

module.exports = ({ config }) => ({
  ...config,
  plugins: [
    ...config.plugins,
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    withMapsKeyCheck,
    withoutAndroidTransfer,
  ],
});
