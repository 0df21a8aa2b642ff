import type { ExpoConfig } from 'expo/config';
// Expo compiles only this file. The hook lets it import the production config, which is TypeScript.
import 'tsx/cjs';
import productionConfig from '../app.config';

const config: ExpoConfig = {
  ...productionConfig,
  platforms: ['ios', 'android', 'web'],
  // First, so that it runs before the production config disables it.
  plugins: ['expo-dev-client', ...(productionConfig.plugins ?? [])],
  ios: {
    ...productionConfig.ios,
    infoPlist: {
      ...productionConfig.ios?.infoPlist,
      // Metro and the dev server use plain HTTP on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
};

export default config;
