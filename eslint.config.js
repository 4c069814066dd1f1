const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const testingLibrary = require('eslint-plugin-testing-library');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

// The root of zustand imports React; modules use zustand/vanilla.
const PLATFORM_PACKAGE_PATTERN = '^(@?(react|expo|firebase)|zustand$)';

/** Lets `directory` import only itself, `lib/utils` and `allowedDirectories` from `src/`. */
function createImportZone(directory, allowedDirectories) {
  return {
    target: `./src/${directory}`,
    from: './src',
    except: [...new Set([directory, 'lib/utils', ...allowedDirectories])].map(
      (name) => `./${name}`,
    ),
    message: 'See "Import direction" in docs/architecture.md.',
  };
}

function createImportRestriction(pattern) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [pattern] }] };
}

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((featureName) =>
  createImportZone(`features/${featureName}`, ['hooks', 'components', 'modules']),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'functions/assets', 'screenshots', 'test-results']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'max-params': ['error', 4],
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // The compiler checks these, and each would parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@(dev|tests)?/' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { project: './tsconfig.source.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { allowDefaultCaseForExhaustiveSwitch: false, considerDefaultExhaustiveForUnions: false },
      ],
    },
  },
  {
    files: ['**/*.test.tsx', 'tests/support/**'],
    // Playwright's locators have the same names as Testing Library's queries.
    ignores: ['tests/support/*-page.ts'],
    extends: [testingLibrary.configs['flat/react']],
    // `renderApp` and its wrappers return stores and fakes, not a render result.
    rules: { 'testing-library/render-result-naming-convention': 'off' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: ['./index.ts', './src'],
              from: ['./dev', './tests', './bench', './functions'],
            },
            { target: './src/*.tsx', from: ['./src/lib/device', './src/lib/firebase'] },
            ...featureZones,
            createImportZone('hooks', ['modules']),
            createImportZone('components', ['hooks', 'modules']),
            createImportZone('components/ui', []),
            createImportZone('modules', []),
            createImportZone('lib/device', ['modules']),
            createImportZone('lib/firebase', ['modules']),
            createImportZone('lib/utils', []),
          ],
        },
      ],
    },
  },
  {
    files: ['src/lib/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: createImportRestriction({
      group: ['@/modules/*'],
      allowTypeImports: true,
      message: 'Adapters import only types from modules.',
    }),
  },
  {
    files: ['src/{modules,lib/utils}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      ...createImportRestriction({
        regex: PLATFORM_PACKAGE_PATTERN,
        message: 'Modules do not depend on React, React Native, Expo or Firebase.',
      }),
    },
  },
]);
