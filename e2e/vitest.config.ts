import { defineConfig } from 'vitest/config';

// These tests run npm and Capacitor's command line on the built product, so they come after the build.
export default defineConfig({
  test: {
    include: ['e2e/*.test.ts'],
    testTimeout: 900_000,
    hookTimeout: 900_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
