module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 60_000,
  maxWorkers: 2,
  // With a global `jest`, Skia's unimplemented calls return a mock instead of throwing.
  injectGlobals: false,
  transformIgnorePatterns: ['/node_modules/(?!@shopify/react-native-skia/)'],
};
