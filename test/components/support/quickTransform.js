const { transformSync } = require('esbuild');

/** A Jest transformer for libraries that are plain TypeScript or JSX. Babel would spend most of a cold run on them. */
exports.process = (source, sourcefile, { transformerConfig: { platform } }) =>
  transformSync(source, {
    sourcefile,
    loader: sourcefile.match(/\.(tsx?)$/)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
