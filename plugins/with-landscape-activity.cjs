const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Unfolding, a second display and a keyboard would each restart the activity under the engine.
const HANDLED_CHANGES = ['smallestScreenSize', 'density', 'navigation'];

/** Both landscape sides from the first frame: Expo's own "landscape" is one side on Android. */
module.exports = function withLandscapeActivity(config) {
  return withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const changes = new Set([...activity['android:configChanges'].split('|'), ...HANDLED_CHANGES]);
    activity['android:configChanges'] = [...changes].join('|');
    activity['android:screenOrientation'] = 'sensorLandscape';
    return mod;
  });
};
