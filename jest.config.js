const { buildContentScript } = require('./scripts/buildContentScript');

buildContentScript();

module.exports = {
    preset: 'jest-expo/android',
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server/node_modules'],
    resolver: 'react-native-worklets/jest/resolver.js',
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['./jest.setup.js'],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
    // With a cold cache, the first test of a file also transforms React Native's lazily required modules.
    testTimeout: 120_000,
    transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/react-native-skia|@reduxjs|immer|react-redux|color))',
        '/node_modules/@react-native/babel-preset/',
    ],
};
