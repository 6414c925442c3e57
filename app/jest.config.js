const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@formatjs',
  '@sentry',
];

function projectFor(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: module.path,
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Their phone builds need a phone's networking, so tests take the ones for Node.
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws'),
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '<rootDir>/__tests__/support/global-setup.js',
  globalTeardown: '<rootDir>/__tests__/support/global-teardown.js',
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1500MB',
};
