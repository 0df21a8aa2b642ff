import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Faith Mood Journal',
  slug: 'faith-mood-journal',
  version: '1.0.0',
  scheme: 'faithmoodjournal',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
};

export default config;
