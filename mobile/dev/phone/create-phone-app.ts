import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { createDeviceDependencies } from '../../src/adapters/create-device-dependencies';
import { createApp } from '../../src/create-app';
import { getApiUrl } from '../api/api-url';
import { DEFAULT_USER_ID, requestFakeCredential } from '../api/fake-credential';

/** The app for a development build: real device adapters, with only sign-in faked. */
export function createPhoneApp(): ComponentType {
  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost) throw new Error('expoConfig.hostUri is undefined. Load the app from Metro.');

  const apiUrl = getApiUrl(`http://${metroHost}`);
  const deviceDependencies = createDeviceDependencies(apiUrl);
  return createApp({
    ...deviceDependencies,
    authProvider: {
      SignInButton: deviceDependencies.authProvider.SignInButton,
      requestCredential: (server) => requestFakeCredential(server, apiUrl, DEFAULT_USER_ID),
      subscribeToRedirect: () => () => undefined,
      subscribeToRevocation: () => () => undefined,
    },
  });
}
