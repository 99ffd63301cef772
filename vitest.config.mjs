import { defineConfig } from 'vitest/config';

const SLOW = { testTimeout: 90_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    maxWorkers: 2,
    silent: 'passed-only',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['test/unit/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/{rules,server}/**/*.test.ts'],
          ...SLOW,
        },
      },
      {
        test: { name: 'interop', include: ['test/interop/*.test.ts'], ...SLOW },
      },
    ],
  },
});
