/** Name prefixes of the packages that publish only ES modules, JSX or Flow. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'lucide-react-native',
  'd3-',
  'internmap',
];

function defineProject(platform) {
  const transformer = ['<rootDir>/test/support/babel-transformer.mjs', { platform }];

  return {
    // Projects with the same id share a cache directory.
    id: 'coldchain-mobile',
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/native-modules.ts',
      '<rootDir>/test/support/networking.ts',
      '<rootDir>/test/support/runtime.ts',
    ],
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: {
      // Metro resolves this build of joi for phones.
      '^joi$': 'joi/dist/joi-browser.min.js',
    },
    clearMocks: true,
    // `START_TIME`. By default `jest.useFakeTimers` starts at the system time.
    fakeTimers: { now: Date.parse('2027-01-08T02:00:00.000Z') },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(defineProject),
  globalSetup: '<rootDir>/test/support/start-server.ts',
  globalTeardown: '<rootDir>/test/support/stop-server.ts',
  // Two workers would compile the same files at the same time.
  maxWorkers: 1,
  testTimeout: 120_000,
};
