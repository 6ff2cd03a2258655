const { dirname, join } = require('node:path');

const nodeBuild = (name, file) => join(dirname(require.resolve(`${name}/package.json`)), file);

// As in Metro, so that the tests run what the React Compiler makes of the screens.
function withCompiler(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, options] = Object.values(transform).find((use) => use[1]?.caller);
  const caller = { ...options.caller, supportsReactCompiler: true };
  return { '^(?!.*(node_modules|app.test.)).*\\.js$': [babel, { ...options, caller }] };
}

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  transform: withCompiler(platform),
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
