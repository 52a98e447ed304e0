const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// src/features/common holds the data-bound components that several features show.
const featureNames = readdirSync(path.join(__dirname, 'src/features'));

const layerZones = [
  { target: './src/core', from: './src', except: ['./core'] },
  { target: './src/platform', from: './src', except: ['./platform', './core'] },
  { target: './src/state', from: './src', except: ['./state', './core'] },
  {
    target: './src/ui',
    from: './src',
    except: ['./ui', './core/pictures.ts', './core/family/appearance.ts'],
  },
  { target: './src/features', from: ['./src/platform', './src/core/database'] },
  ...featureNames.map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [...new Set([`./${name}`, './common'])],
  })),
  { target: './app', from: './src', except: ['./features'] },
  { target: ['./app', './src', './modules', './index.ts'], from: ['./dev', './test'] },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'ios/',
    'android/',
    'screenshots/',
    'test-results/',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@(dev|test)?/',
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      'max-lines': ['error', 250],
      'no-console': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unnecessary-condition': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // An adapter over a synchronous library is async so that its errors become rejections.
      '@typescript-eslint/require-await': 'off',
      // The compiler makes these checks without parsing every dependency again.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['app/**', 'src/**', 'modules/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'navigator'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Read the clock service.' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'phosphor-react-native',
              allowTypeImports: true,
              message:
                'Import each icon from phosphor-react-native/src/icons; the barrel adds 5.6 MB.',
            },
            {
              name: 'zod',
              message: 'Import from zod/v3; the main entry bundles every locale and adds 0.6 MB.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|@react-native|@?expo($|[-/])|@tanstack)' }] },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Jest's asymmetric matchers are typed as any.
      '@typescript-eslint/no-unsafe-assignment': 'off',
    },
  },
  { files: ['bench/**', 'scripts/**'], rules: { 'no-console': 'off' } },
]);
