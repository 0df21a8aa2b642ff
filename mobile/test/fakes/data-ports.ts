import { writeSavedSession } from '../../src/storage/saved-session';
import { createFakeAccountStores } from './account-stores';
import { createFakeAppLifecycle } from './app-lifecycle';
import { createFakeClock } from './clock';
import { createFakeDeviceLocale } from './device-locale';
import { createFakeIdGenerator } from './id-generator';
import { createFakeNetwork } from './network';
import { createFakeSecretStore } from './secret-store';
import { createFakeServer, type FakeServer } from './server';

/** The ports of one device's data layer. A second device passes the first one's server. */
export function createFakeDataPorts(sharedServer?: FakeServer) {
  const clock = createFakeClock();
  const server = sharedServer ?? createFakeServer(clock);
  const ports = {
    accountStores: createFakeAccountStores(),
    appLifecycle: createFakeAppLifecycle(),
    clock,
    deviceLocale: createFakeDeviceLocale(),
    idGenerator: createFakeIdGenerator(),
    network: createFakeNetwork(server),
    secretStore: createFakeSecretStore(),
  };
  return {
    ports,
    server,
    /** Makes the app start signed in, as the server's user is at this moment. */
    seedSession: () => writeSavedSession(ports.secretStore, server.createSession()),
  };
}
