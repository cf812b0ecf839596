import { defineConfig } from 'vitest/config';

// These tests run the app's data layer against the real server, which Jest's sandbox cannot load.
export default defineConfig({
  test: { root: import.meta.dirname, testTimeout: 300_000, hookTimeout: 60_000 },
});
