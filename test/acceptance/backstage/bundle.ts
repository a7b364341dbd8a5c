import { build } from 'esbuild';

/** Playwright's loader cannot follow the server's `import()` calls into TypeScript, so it is given a bundle. */
export default async function bundleBackstage() {
  await build({
    entryPoints: [`${__dirname}/index.ts`],
    outfile: '.cache/backstage.cjs',
    bundle: true,
    platform: 'node',
    packages: 'external',
    logLevel: 'error',
  });
}
