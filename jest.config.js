// A zone with daylight saving time exposes date arithmetic that assumes 24-hour days.
process.env.TZ = 'Europe/Podgorica';

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/native/'],
      setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
      // The backend's entities package is published only as ES modules.
      transformIgnorePatterns: ['node_modules/(?!(entities|plist)/)'],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test'],
      testMatch: ['**/test/native/**/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/seedPropertyTests.ts',
      ],
      transformIgnorePatterns: [
        'node_modules/(?!(react-native|@dr.pogodin|@react-native|@react-navigation|@fortawesome/react-native|gifted-charts-core|react-error-boundary|uuid))',
      ],
    },
  ],
};
