const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescript = require('typescript-eslint');

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'features', 'services', 'repositories', 'domain', 'shared'];
const FEATURES = readdirSync(`${__dirname}/features`);
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**', 'benchmarks/**'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports point one way: ${LAYERS.join(' -> ')}.`,
  })),
  ...FEATURES.map((feature) => ({
    target: ['app', ...FEATURES.filter((name) => name !== feature).map((n) => `features/${n}`)],
    from: `features/${feature}`,
    except: ['index.ts'],
    message: 'Import a feature through its index.ts.',
  })),
  {
    target: [...LAYERS, 'index.ts', 'web'],
    from: ['dev', 'test', 'e2e'],
    message: 'Product code cannot import development or test code.',
  },
  {
    target: ['app', 'features', 'services/!(native)/**', 'services/*.{ts,tsx}', 'web', 'dev'],
    from: 'services/native',
    message: 'Only index.ts imports the native gateways.',
  },
].flatMap((zone) => [zone.target].flat().map((target) => ({ ...zone, target })));

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      'android',
      'ios',
      'server',
      'shared/generated',
      'test-results',
    ],
  },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked.map(({ plugins, ...config }) => config)],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/unbound-method': 'off',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['{app,features,shared}/**/*.{ts,tsx}'],
    ignores: ['shared/constants/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Use a colour token from shared/constants.',
        },
      ],
    },
  },
  prettierConfig,
]);
