import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/faults/*.test.ts'],
    globalSetup: 'server/src/testing/setup-postgres.ts',
    testTimeout: 900_000,
    hookTimeout: 900_000,
    expect: { poll: { timeout: 60_000, interval: 250 } },
  },
});
