import { defineConfig } from 'vitest/config';

const TEST_DIRECTORIES = '{contract,server,dev,bench}/**/__tests__';
const INSTALLED_PACKAGES = '**/node_modules/**';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Each worker holds a connection pool; PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    setupFiles: ['dev/testing/seed-property-tests.ts'],
    projects: [
      {
        extends: true,
        test: {
          name: 'default',
          include: [`${TEST_DIRECTORIES}/*.test.ts`],
          exclude: [INSTALLED_PACKAGES, '**/*.real-data.test.ts', '**/*.system.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'real-data',
          include: [`${TEST_DIRECTORIES}/*.real-data.test.ts`],
          testTimeout: 300_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'system',
          include: [`${TEST_DIRECTORIES}/*.system.test.ts`],
          testTimeout: 900_000,
          fileParallelism: false,
        },
      },
    ],
  },
});
