const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'firebase/',
  '@firebase',
  'd3-',
  'internmap',
  'gifted-charts-core',
  'suncalc',
  'txml',
  'uuid',
];

const commonConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(dev|tests)/(.*)$': '<rootDir>/$1/$2',
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

const nodeConfig = {
  ...commonConfig,
  testEnvironment: 'node',
  transform: { '\\.(m?js|ts)$': 'babel-jest' },
};

// Dates in assertions are written in UTC.
process.env.TZ = 'UTC';

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeConfig,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/tests/emulator/'],
    },
    {
      ...commonConfig,
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
    },
    { ...nodeConfig, displayName: 'emulator', testMatch: ['**/tests/emulator/**/*.test.ts'] },
  ],
};
