const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The layers of `src` that each layer may import. */
const ALLOWED_LAYER_IMPORTS = {
  core: [],
  store: ['core'],
  library: ['store', 'core'],
  ui: ['core'],
  platform: ['core'],
  features: ['library', 'ui', 'store', 'core'],
  shell: ['features', 'library', 'ui', 'store', 'core'],
};

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const featureZones = readdirSync(join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const GLOBALS_MISSING_ON_PHONE = ['Buffer', 'document', 'window', 'navigator', 'localStorage', 'WebAssembly'];
const NETWORK_IMPORTS = {
  group: ['expo/fetch', 'expo-updates', 'expo-network'],
  message: 'The app is offline.',
};
const NODE_IMPORTS = { group: ['node:*'], message: 'Hermes has no Node built-ins.' };

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ['./src', './index.ts', './modules'], from: ['./dev', './test', './tools'] },
            { target: ['./dev', './tools'], from: './src/platform' },
          ],
        },
      ],
      // The type checker covers these rules, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'modules/**/*.ts', 'index.ts'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...GLOBALS_MISSING_ON_PHONE],
      'no-restricted-imports': ['error', { patterns: [NETWORK_IMPORTS, NODE_IMPORTS] }],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'].map(
          (property) => ({ property, message: 'The app is offline.' }),
        ),
      ],
    },
  },
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            NODE_IMPORTS,
            { regex: '^@?(react|expo|drizzle)', message: 'src/core is plain TypeScript.' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
