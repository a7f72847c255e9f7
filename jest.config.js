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

const sharedOptions = {
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-worklets/plugin/',
  ],
  testTimeout: 60_000,
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
    resolver: '<rootDir>/test/phone/support/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/fast-check-setup.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: sharedOptions.transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: sharedOptions.testTimeout,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/fast-check-setup.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: sharedOptions.transformIgnorePatterns,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
