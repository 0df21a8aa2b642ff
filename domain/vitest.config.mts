import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // No test mocks a module, so a worker loads the Bible and the catalog once for all of its files.
    isolate: false,
    testTimeout: 60_000,
  },
});
