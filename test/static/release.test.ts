import { readFileSync } from 'node:fs';
import { execa } from 'execa';
import { beforeAll, expect, test } from 'vitest';
import { bundleFunctions } from '../../scripts/functions-bundle';

const folder = '.cache/release-check';
const load = (env) =>
  execa('node', ['--print', 'Object.keys(require(".")).join()'], {
    cwd: folder,
    reject: false,
    env: { GCLOUD_PROJECT: 'demo-release', K_SERVICE: 'api', ...env },
  });

beforeAll(() => bundleFunctions('functions/src/index.ts', folder));

test('the released functions hold nothing from dev/', () => {
  const bundle = readFileSync(`${folder}/index.js`, 'utf8');
  expect(
    bundle.match(/^\/\/ (dev|test|bench)\/.*|devOutbox|devPayments|test-ok|porchlight\.test/gm),
  ).toBeNull();
});

test('they load with their setting, and name it when it is missing', async () => {
  expect((await load({ INVOICE_ISSUER: 'Example Ltd' })).stdout).toMatch(/^api,search,media,files,/);
  expect((await load({ INVOICE_ISSUER: '' })).stderr).toContain('Set INVOICE_ISSUER');
});
