/**
 * Logic (`*.test.ts`) runs in plain Node, which starts far sooner. Components
 * (`*.test.tsx`) and the phone adapters get React Native and real CanvasKit.
 */
const UNTRANSPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'expo[^/]*',
];

const common = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/device'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
      testEnvironment: '<rootDir>/jest/sharedArraysEnvironment.js',
    },
    {
      ...common,
      displayName: 'native',
      testMatch: [
        '<rootDir>/src/**/*.test.tsx',
        '<rootDir>/device/**/*.test.ts',
      ],
      preset: '@react-native/jest-preset',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
        '<rootDir>/jest/safeAreaSetup.js',
      ],
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
    },
  ],
};
