module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  globalSetup: '<rootDir>/test/support/start-server.ts',
  globalTeardown: '<rootDir>/test/support/stop-server.ts',
  setupFiles: ['<rootDir>/test/support/network.ts', '<rootDir>/test/support/hermes.ts', 'intl-pluralrules'],
  clearMocks: true,
  setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  // These packages ship source that Node cannot run as it is.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@gorhom|lucide-react-native|standard-navigation)/)',
  ],
  // A second worker would transform the whole app again, which costs more than the tests do.
  maxWorkers: 1,
  testTimeout: 180_000,
};
