import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createDevice } from './device';

/** Returns a device of testUser that has synced with serverUrl. It closes when the test ends. */
export async function createHttpDevice(serverUrl: string, testUser) {
  const { user } = await testUser.pullChanges();
  const network = { apiUrl: serverUrl, fetch, subscribeToReconnect: () => () => undefined };
  const device = createDevice(randomUUID(), { token: testUser.token, user }, network);
  onTestFinished(device.closeApp);
  await device.runSync();
  return device;
}
