import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/install/*.test.ts'],
    globalSetup: 'server/src/testing/setup-postgres.ts',
    testTimeout: 600_000,
    hookTimeout: 900_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
