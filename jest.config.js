process.env.TZ ??= 'Europe/Vienna';

/** Name prefixes of dependencies that ship ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@sentry',
  '@rnmapbox',
  '@reduxjs',
  '@exodus',
  '@?firebase',
  'react-redux',
  'immer',
  'gifted-charts-core',
  'standard-navigation',
  'uuid',
  'p-limit',
  'p-timeout',
  'p-retry',
  'is-network-error',
  'yocto-queue',
  'match-sorter',
  'ensure-string',
  'geolib',
  'nanoid',
];
const NATIVE_TESTS = [
  '<rootDir>/{src,test}/**/*.test.tsx',
  '<rootDir>/src/**/createDevice*.test.ts',
];

const sharedConfig = {
  transform: { '\\.(m?js|jsx|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/(firebase-(admin|functions)|@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/dev/browser/dist/'],
};

function createNativeProject(platform) {
  return {
    ...sharedConfig,
    // The preset supplies the platform-specific transform for the other extensions.
    transform: { '\\.mjs$': 'babel-jest' },
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: NATIVE_TESTS,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setupNativeMocks.ts'],
  };
}

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedConfig,
    displayName,
    testEnvironment: 'node',
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', '/createDevice'],
    setupFiles: [
      '<rootDir>/test/helpers/setupPropertyTests.ts',
      '<rootDir>/test/helpers/setupTextDecoder.ts',
    ],
  };
}

module.exports = {
  // The default leaves one core unused, which halves the throughput on two cores.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/{src,dev,functions/src,scripts}/**/*.test.ts']),
    createNativeProject('ios'),
    createNativeProject('android'),
    createNodeProject('server', ['<rootDir>/test/server/**/*.test.ts']),
  ],
};
