const SCRIPTS = '\\.[jt]sx?$';
const PLAIN_LIBRARIES = `/node_modules/(expo-router|react-native-(calendars|gesture-handler|paper|reanimated|reanimated-carousel|screens|svg|worklets))/.+${SCRIPTS}`;

function project(platform) {
  const preset = `jest-expo/${platform}`;
  const [babel, options] = require(`${preset}/jest-preset`).transform[SCRIPTS];
  return {
    preset,
    resolver: 'react-native-worklets/jest/resolver',
    roots: ['<rootDir>/test/components'],
    testMatch: ['**/*.test.tsx'],
    transform: {
      [PLAIN_LIBRARIES]: ['<rootDir>/test/components/support/quickTransform.js', { platform }],
      [SCRIPTS]: [
        babel,
        { ...options, plugins: [require.resolve('./test/components/support/importAsRequire')] },
      ],
    },
    setupFilesAfterEnv: ['<rootDir>/test/components/support/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };
