const PLATFORMS = ['ios', 'android'];

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Code without native modules behaves alike on both platforms, so it runs on the first only.
    testMatch: [platform === PLATFORMS[0] ? '**/*.test.{ts,tsx}' : '**/*.device.test.{ts,tsx}'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/__tests__/setup.ts'],
  })),
};
