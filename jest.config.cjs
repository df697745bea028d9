// These ship untranspiled or as ES modules only.
const COMPILED = [
  '@?react-native',
  '@react-navigation',
  '@bugsnag',
  '@invertase',
  '@notifee',
  '@shopify',
  'mobx',
  'nanoid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  resolver: 'react-native-reanimated/jest/resolver',
  transformIgnorePatterns: [`node_modules/(?!${COMPILED.join('|')})`],
  moduleNameMapper: {
    // Unlike Metro, Jest would follow Firebase's export map to its browser fallback.
    '^@react-native-firebase/app/dist/module/internal/nativeModule$': '$0.ios',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest/setup.ts'],
};
