import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{bench,domain,server}/src/**/*.test.ts'],
    globalSetup: 'server/src/testing/setup-embedded.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
