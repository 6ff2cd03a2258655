const { dirname, join } = require('node:path');

const nodeBuild = (name, file) => join(dirname(require.resolve(`${name}/package.json`)), file);

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/support/nativeModules.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/eachTest.js'],
  // The presets have no network, so these two use Node's.
  moduleNameMapper: {
    '^axios$': nodeBuild('axios', 'dist/node/axios.cjs'),
    '^ws$': nodeBuild('ws', 'index.js'),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify))',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/startServer.cjs',
  globalTeardown: '<rootDir>/test/support/stopServer.cjs',
  testTimeout: 120_000,
};
