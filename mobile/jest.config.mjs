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

/** A file named `*.ios.test.ts` or `*.android.test.ts` runs on that platform only. */
function createProject(platform, otherPlatform, { watchPlugins, ...preset }) {
  const babelTransform = [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
  ];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`, '<rootDir>/test/config/'],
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
  projects: [
    createProject('ios', 'android', iosPreset),
    createProject('android', 'ios', androidPreset),
    {
      displayName: 'config',
      testMatch: ['<rootDir>/test/config/*.test.ts'],
      transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    },
  ],
};
