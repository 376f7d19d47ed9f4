const { availableParallelism } = require('node:os');

// Packages that React Native resolves to ES modules or untranspiled source.
const transformedPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@noble',
  '@reduxjs',
  '@shopify',
  '@hookform',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: [
    '<rootDir>/(android|ios|server|build|vendor|\\.data)/',
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
    // React's prebuilt renderer is plain CommonJS, and slow to transform.
    'node_modules/react-native/Libraries/Renderer/implementations/',
  ],
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A file's first render transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
