import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{bench,domain,server}/src/**/*.test.ts', 'server/releases/*.test.ts'],
    globalSetup: 'server/src/testing/setup-embedded.ts',
    // Each file has a database of its own. Loading the server's code afresh for each would double the run.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
