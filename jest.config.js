const { availableParallelism } = require('node:os');

// Packages that ship only ES modules or untranspiled sources.
const TRANSPILED_PACKAGES = [
  '@exodus/bytes',
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'expo',
  'htmlparser2',
  'image-meta',
  'lucide-react-native',
  'nanoid',
  'quick-lru',
  'react-native',
  'standard-navigation',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
  '/node_modules/@react-native/babel-preset/',
  '/node_modules/react-native-worklets/plugin/',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
    resolver: '<rootDir>/test/phone/support/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/fast-check-setup.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/fast-check-setup.ts'],
      transform: { '\\.m?[jt]s$': '<rootDir>/test/support/esbuild-transformer.js' },
      // Looking up a global in Jest's sandbox is slow.
      sandboxInjectedGlobals: ['Array', 'Math', 'Object', 'String', 'Uint8Array'],
      transformIgnorePatterns,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
