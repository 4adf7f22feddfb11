const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/.venv'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    transformIgnorePatterns[0].replace('(?!(', '(?!(@gorhom|@notifee|react-error-boundary|'),
    ...transformIgnorePatterns.slice(1),
  ],
};

module.exports = {
  // The first render in a run compiles React Native, which is slow on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
    },
    {
      ...common,
      displayName: 'android',
      preset: 'jest-expo/android',
      // Only screens and native gateways can differ between the platforms.
      testMatch: ['**/__tests__/**/*.test.tsx', '**/services/native/__tests__/*.test.ts'],
    },
  ],
};
