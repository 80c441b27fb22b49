/** The import rules keep `src/` the same code on every host. */
const NATIVE_ONLY = [
  '@react-native-async-storage/*',
  '@react-native-documents/*',
  'expo',
  'expo-*',
  'node:*',
  'onnxruntime-*',
  'react-native-audio-api',
  'react-native-background-timer',
  'react-native-fs',
  'react-native-nitro-*',
  'react-native-permissions',
];
const REACT = ['react', 'react-*', '@react-*/*', '@shopify/*', '@reduxjs/*'];

const forbidPackages = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2022: true },
  // React Native's own source is Flow, which the import rules cannot parse.
  settings: { 'import/ignore': ['node_modules'] },
  ignorePatterns: ['build/', 'test-results/', 'android/', 'ios/'],
  rules: {
    // Container formats are bit fields.
    'no-bitwise': 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['src/**', 'device/**', 'App.tsx', 'index.js'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              { target: ['./src', './App.tsx'], from: './device' },
              { target: '.', from: ['./dev', './test'] },
            ],
          },
        ],
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['**/__tests__/**'],
      rules: forbidPackages(NATIVE_ONLY, 'Use a service from src/services.'),
    },
    {
      files: ['src/{analysis,audio,chart,services,theory}/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: forbidPackages(
        [...NATIVE_ONLY, ...REACT],
        'This folder is plain TypeScript that also runs in Node and in workers.',
      ),
    },
  ],
};
