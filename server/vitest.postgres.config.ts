import { defineConfig } from 'vitest/config';
import embedded from '../vitest.config.ts';

export default defineConfig({
  test: {
    ...embedded.test,
    include: ['server/src/**/*.test.ts'],
    // The fault suite sends malformed input to PostgreSQL.
    exclude: ['server/src/bad-input.test.ts'],
    globalSetup: 'server/src/testing/setup-postgres.ts',
  },
});
