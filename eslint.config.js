const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const tests = ['**/*.test.*'];
const layers = {
  tooling: {
    group: ['**/dev/**', '**/test/**', '**/bench/**'],
    message: 'The product must work with dev/, test/ and bench/ deleted.',
  },
  server: {
    group: ['@server/*', '**/functions/src/**', 'firebase-admin', 'firebase-functions'],
    message: 'This is the server’s.',
  },
  firebase: { regex: '^firebase(/|$)', message: 'Only services talk to Firebase.' },
  app: { regex: '^(@/|react|expo)', message: 'This is the app’s.' },
  console: { group: ['**/console/**'], message: 'The console stays out of the app.' },
  screens: {
    group: ['@/screens/*', '@/components/*'],
    message: 'Imports run from screens to hooks to services.',
  },
  hooks: { group: ['@/hooks/*'], message: 'Imports run from screens to hooks to services.' },
};
const mayNotImport = (files, ...names) => ({
  files,
  ignores: tests,
  rules: {
    'no-restricted-imports': ['error', { patterns: ['tooling', ...names].map((name) => layers[name]) }],
  },
});

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.dev-data', '**/.expo', 'assets/generated', 'test-results'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // The compiler checks these, and far sooner.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },

  mayNotImport(['scripts/**', 'content/**']),
  mayNotImport(['functions/**'], 'app', 'firebase'),
  mayNotImport(['domain/**'], 'app', 'firebase', 'server'),
  mayNotImport(['app/**', 'src/**'], 'server', 'console', 'firebase'),
  mayNotImport(['src/hooks/**', 'src/stores/**'], 'server', 'console', 'firebase', 'screens'),
  mayNotImport(['src/services/**'], 'server', 'console', 'screens', 'hooks'),
  mayNotImport(['console/**'], 'server', 'firebase'),
  {
    files: ['domain/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The domain is given the time.',
        },
      ],
    },
  },
  {
    files: ['app/**', 'src/**', 'console/**', 'domain/**', 'functions/**'],
    rules: { 'no-console': 'error' },
  },
]);
