import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'lucide-react-native',
  'moti',
  'standard-navigation',
  'stemmer',
];

/** Tests that import no React Native. They run once, without a platform's set-up. */
const NODE_TEST_PATTERN = '/test/(config|storage|sync|state)/(?!.*-hooks|session).*\\.test\\.ts$';

/** Jest's sandbox makes reading a global slow, so it passes these to each module as arguments. */
const INJECTED_GLOBALS = ['Array', 'Error', 'JSON', 'Map', 'Math', 'Object', 'Set', 'Symbol'];

/** Compiles as Metro does for Hermes, and skips the search for Babel's configuration files. */
function createBabelTransform(platform) {
  return [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
      babelrc: false,
      configFile: false,
      browserslistConfigFile: false,
    },
  ];
}

/** A file named `*.ios.test.ts` or `*.android.test.ts` runs on that platform only. */
function createProject(platform, otherPlatform, { watchPlugins, ...preset }) {
  const babelTransform = createBabelTransform(platform);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`, NODE_TEST_PATTERN],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    setupFiles: [...preset.setupFiles, '<rootDir>/test/app/native-mocks.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Metro resolves this to the source. In the compiled copy, some callbacks are not worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: { ...preset.transform, '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    createProject('ios', 'android', iosPreset),
    createProject('android', 'ios', androidPreset),
    {
      displayName: 'node',
      testRegex: NODE_TEST_PATTERN,
      sandboxInjectedGlobals: INJECTED_GLOBALS,
      transform: { '\\.[jt]sx?$': createBabelTransform('ios') },
      transformIgnorePatterns: ['/node_modules/(?!stemmer)'],
    },
  ],
};
