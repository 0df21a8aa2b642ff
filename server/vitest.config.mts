import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: './test/support/global-setup.ts',
    // Each worker opens up to 5 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
    // No test mocks a module, so a worker loads the server once for all of its files.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 30_000,
    teardownTimeout: 60_000,
  },
});
