import type { ExpoConfig } from 'expo/config';

import app from '../app/app.json';

/** The app's own configuration, which may also open in a browser. */
const config: ExpoConfig = {
  name: app.expo.name,
  slug: app.expo.slug,
  version: app.expo.version,
  scheme: app.expo.scheme,
  experiments: app.expo.experiments,
  android: { package: app.expo.android.package },
  ios: { bundleIdentifier: app.expo.ios.bundleIdentifier },
  platforms: ['ios', 'android', 'web'],
  extra: { apiPort: process.env.PORT },
};

export default config;
