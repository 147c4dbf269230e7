import { defineConfig } from 'vitest/config';

// These tests run npm, Capacitor's command line and the server as built, so they come after the build.
export default defineConfig({
  test: {
    include: ['e2e/*.test.ts'],
    testTimeout: 900_000,
    hookTimeout: 900_000,
    expect: { poll: { timeout: 120_000 } },
  },
});
