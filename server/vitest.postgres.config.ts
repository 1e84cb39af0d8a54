import { defineConfig } from 'vitest/config';
import embedded from '../vitest.config.ts';

export default defineConfig({
  test: {
    ...embedded.test,
    include: ['server/src/**/*.test.ts'],
    globalSetup: 'server/src/testing/setup-postgres.ts',
  },
});
