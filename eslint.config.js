const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];

const developmentImports = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|bench)/',
  message: 'Production code must not import from dev/, test/ or bench/.',
};
const frameworkImports = {
  regex: '^(@?react|@?expo|@reduxjs|@?firebase|styled-components|i18next)',
  message: 'This layer must not depend on React, Expo, Redux or Firebase.',
};

/** Each layer imports only from the layers that follow it. */
const LAYERS = ['screens', 'components', 'hooks', 'store', 'services', 'data', 'domain'];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [developmentImports, ...patterns] }] },
  };
}

function restrictLayerImports(layer, layerIndex) {
  const upperLayers = LAYERS.slice(0, layerIndex);
  return restrictImports(
    [`src/${layer}/**`],
    [
      ...upperLayers.map((upperLayer) => ({
        regex: `^(\\.\\./)+${upperLayer}/`,
        message: `src/${layer} must not import from src/${upperLayer}.`,
      })),
      ...(['data', 'domain'].includes(layer) ? [frameworkImports] : []),
      ...(layer === 'services'
        ? []
        : [{ regex: '/createDevice\\w+$', message: 'Use the adapter through AppServices.' }]),
    ],
  );
}

const hermesMessage = 'Hermes does not implement this API on every platform.';

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/lib/',
    '**/.expo/',
    '.cache/',
    'test-results/',
    '**/android/',
    '**/ios/',
  ]),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      // The compiler checks imports; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-deprecated': 'error',
      // Adapters use `async` to turn synchronous exceptions into rejections.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  restrictImports(['index.ts', 'src/**', 'functions/**'], []),
  ...LAYERS.map(restrictLayerImports),
  {
    files: ['index.ts', 'src/**', 'dev/phone/**', 'dev/fakes/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
            (property) => ({ object: 'Intl', property }),
          ),
        ].map((restriction) => ({ ...restriction, message: hermesMessage })),
        { object: 'Alert', property: 'alert', message: 'Use the themed dialog of useFeedback.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: hermesMessage },
      ],
    },
  },
]);
