import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@domain': folder('domain'), '@server': folder('functions/src'), '@': folder('src') } },
  test: {
    // The server tests mostly wait for the emulator, so three workers pay even on two cores.
    maxWorkers: 3,
    silent: 'passed-only',
    slowTestThreshold: 30_000,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{content,domain,functions,dev,scripts,test/static}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'emulator',
          include: ['test/{rules,functions,contracts,resilience}/**/*.test.ts'],
          setupFiles: ['test/support/indexGuard.ts'],
        },
      },
    ],
  },
});
