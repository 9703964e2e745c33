const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'playwright*.config.ts'];

/** Each layer may import only its own entry and the entries after it. */
const LAYERS = [
  ['components', 'hooks', 'themes'],
  ['workflows'],
  ['stores'],
  ['storage'],
  ['services'],
  ['domain'],
];

const DEV_IMPORTS = {
  regex: '^(@dev|@tests)/|/(dev|tests)/',
  message: 'Only tests and dev/ may import dev/ or tests/.',
};
const ADAPTER_IMPORTS = {
  regex: '-adapter$',
  message: 'Only entry points import adapters. Depend on the service interface.',
};
const UI_IMPORTS = {
  regex: '^(react|react-native|expo)($|[-/])',
  message: 'This layer must run without React and native modules.',
};

const TEXT_OUTSIDE_TEXT_ELEMENT = {
  selector:
    ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > ' +
    ':matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
  message: 'A phone renders strings only inside <AppText> or <Text>.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const layerRules = LAYERS.slice(1).map(([layer], index) => {
  const upperLayers = LAYERS.slice(0, index + 1).flat();
  const upwardImports = {
    regex: `^@/(${upperLayers.join('|')})/`,
    message: `src/${layer} may not import ${upperLayers.join(', ')}.`,
  };
  const platformImports = layer === 'services' ? [] : [ADAPTER_IMPORTS, UI_IMPORTS];
  return restrictImports([`src/${layer}/**`], [DEV_IMPORTS, upwardImports, ...platformImports]);
});

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', 'functions/lib', '**/.expo', '**/build', '**/.build']),
  expoConfig,
  {
    // tsc resolves imports and reports these errors.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.tsx'], rules: { 'no-restricted-syntax': ['error', TEXT_OUTSIDE_TEXT_ELEMENT] } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  restrictImports(
    ['app/**', 'src/{components,hooks,themes}/**', 'functions/src/**'],
    [DEV_IMPORTS, ADAPTER_IMPORTS],
  ),
  restrictImports(['index.ts', 'src/*.tsx', 'modules/**', 'plugins/**'], [DEV_IMPORTS]),
  layerRules,
]);
