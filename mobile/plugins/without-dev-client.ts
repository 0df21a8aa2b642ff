import { createRunOncePlugin } from 'expo/config-plugins';

/**
 * Expo applies expo-dev-client's plugin wherever the package resolves, even if it is not linked.
 * Registering its name first keeps its URL scheme and local network keys out of the production app.
 */
export default createRunOncePlugin((config) => config, 'expo-dev-client');
