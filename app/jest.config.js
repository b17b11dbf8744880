module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {
    '\\.ttf$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  // These packages ship ES modules or Flow, which Babel must compile.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|standard-navigation|@material|@noble|@reduxjs|immer|react-redux|color[^/]*)/)',
  ],
  // The first render also compiles React Native's lazily loaded components.
  testTimeout: 60_000,
};
