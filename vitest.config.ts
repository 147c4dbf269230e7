import { defineConfig } from 'vitest/config';

const shared = { testTimeout: 90_000, hookTimeout: 120_000, expect: { poll: { timeout: 30_000 } } };
// A file named *.api.test.ts needs a database, and runs once on each. All other tests run once.
const onDatabase = ['{server,sandbox}/**/*.api.test.ts'];

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...shared,
          name: 'unit',
          include: ['{src,staff,server,sandbox}/**/*.test.ts', 'e2e/support/*.test.ts'],
          exclude: onDatabase,
        },
      },
      { test: { ...shared, name: 'embedded', include: onDatabase } },
      ...(process.env.TEST_DATABASE_URL
        ? [{ test: { ...shared, name: 'postgres', include: onDatabase, env: { TEST_ENGINE: 'postgres' } } }]
        : []),
    ],
  },
});
