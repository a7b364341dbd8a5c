import { cpSync, existsSync, rmSync } from 'node:fs';
import { exportExpo } from './expo';
import { bundleFunctions } from './functions-bundle';

const steps: Record<string, () => Promise<unknown>> = {
  async functions() {
    await bundleFunctions('functions/src/index.ts', 'dist/functions');
    if (existsSync('functions/.env')) cpSync('functions/.env', 'dist/functions/.env');
  },
  // Metro keeps the values of EXPO_PUBLIC_ settings in its cache, so a release starts without one.
  web: () => exportExpo('.', 'dist/web', ['web'], ['--clear']),
  phones: () => exportExpo('.', 'dist/phones', ['ios', 'android'], ['--no-bytecode']),
  console: () => exportExpo('console', 'dist/console'),
};

async function build() {
  rmSync('dist', { recursive: true, force: true });
  for (const [name, step] of Object.entries(steps)) {
    console.log(`Building dist/${name}`);
    await step();
  }
}

void build();
