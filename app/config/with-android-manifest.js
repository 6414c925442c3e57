const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A foldable's two screens differ in these. Android restarts an activity that leaves one out. */
const FOLD_CHANGES = ['density', 'screenLayout', 'screenSize', 'smallestScreenSize'];

module.exports = (config) =>
  withAndroidManifest(config, (project) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(project.modResults).$;
    const handled = new Set([...activity['android:configChanges'].split('|'), ...FOLD_CHANGES]);
    activity['android:configChanges'] = [...handled].join('|');

    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    // A native report of a frozen app would skip the allow-list that crash reports go through.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'io.sentry.anr.enable',
      'false',
    );
    return project;
  });
