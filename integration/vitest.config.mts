import { defineConfig } from 'vitest/config';
import serverConfig from '../server/vitest.config.mjs';

export default defineConfig({
  test: {
    ...serverConfig.test,
    globalSetup: ['../server/test/support/global-setup.ts', './support/build-server.ts'],
    testTimeout: 120_000,
  },
});
