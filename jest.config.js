const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

/** These are published only as ES modules, so Babel has to transform them for Jest. */
const ES_MODULE_PACKAGES = 'd3-array|internmap';
const NATIVE_PACKAGES =
  '@?react-native|lucide-react-native|@?expo|@react-navigation|standard-navigation';

const PATH_ALIASES = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

/** Runs every `*.test.tsx` under one of jest-expo's platform presets. */
function createPlatformProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeModules.ts'],
    fakeTimers: { enableGlobally: true },
    clearMocks: true,
    transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${NATIVE_PACKAGES}|${ES_MODULE_PACKAGES})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...PATH_ALIASES,
      // Metro resolves this entry to its source. The worklets plugin cannot convert the build.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  // The first screen test of a run includes transforming React Native.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
      transform: { '\\.m?[jt]s$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
      moduleNameMapper: PATH_ALIASES,
    },
    createPlatformProject('ios', getIOSPreset()),
    createPlatformProject('android', getAndroidPreset()),
  ],
};
