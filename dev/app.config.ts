import type { ExpoConfig } from 'expo/config';

import appJson from '../app.json';

const { name, slug, version, experiments } = appJson.expo;

/** Omits the plugins and icons of app.json, whose paths are relative to the project root. */
const config: ExpoConfig = {
  name,
  slug,
  version,
  experiments,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { output: 'single', lang: 'de' },
};

export default config;
