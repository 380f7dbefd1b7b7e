const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const sonarjs = require('eslint-plugin-sonarjs');
const globals = require('globals');

/** A layer imports only from the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['state'],
  ['sync', 'export'],
  ['db', 'api', 'services'],
  ['theme'],
  ['domain'],
  ['content'],
];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'bench', 'scripts'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const restrictedImports = [
  { target: ['index.tsx', 'App.tsx'], from: TOOLING_DIRECTORIES },
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index).flat(), ...TOOLING_DIRECTORIES],
  })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'api/schema.d.ts']),
  expoConfig,
  sonarjs.configs.recommended,
  {
    rules: {
      // These parse every imported package, and repeat what the type checker reports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // @typescript-eslint/no-unused-vars covers this, and allows omitting keys with a rest pattern.
      'sonarjs/no-unused-vars': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    ignores: [...TEST_FILES, ...TOOLING_DIRECTORIES.map((directory) => `${directory}/**`)],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: restrictedImports }],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
        'sessionStorage',
      ],
    },
  },
  { files: ['domain/**'], rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*'] }] } },
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
]);
