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
  'react-redux',
  'standard-navigation',
];

// As in Metro's bundle, a module is loaded on its first use, so a test file loads only what it runs.
const babelOptions = {
  configFile: false,
  presets: [
    ['module:@react-native/babel-preset', { lazyImportExportTransform: true }],
  ],
};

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
  moduleNameMapper: {
    '^lucide-react-native/icons/': '<rootDir>/test/native/icon.ts',
  },
  // A global lookup in Jest's sandbox is slow, and libraries read these in their inner loops.
  sandboxInjectedGlobals: [
    'Array',
    'Boolean',
    'Error',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Promise',
    'Reflect',
    'RegExp',
    'Set',
    'String',
    'Symbol',
    'WeakMap',
  ],
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', babelOptions],
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
    // React's prebuilt renderer is plain CommonJS, and slow to transform.
    'node_modules/react-native/Libraries/Renderer/implementations/',
  ],
  // A worker spends about a quarter of its time waiting for timers, so 2 cores need 3 workers.
  maxWorkers: Math.min(availableParallelism() + 1, 4),
  // A file's first render transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
