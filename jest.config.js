// These packages publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@[^/]+/react-native-[^/]+',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
  'immer',
  'uuid',
  '@exodus/bytes',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  // The first render of a run transpiles React Native on demand.
  testTimeout: 120_000,
};
