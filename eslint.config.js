const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];
const UI_LAYERS = ['@/navigation/*', '@/screens/*', '@/components/*'];
const REACT_LAYERS = [...UI_LAYERS, '@/hooks/*', '@/context/*'];

/** Imports point one way: screens, then components and hooks, then services, then domain. */
function restrictImports(files, forbiddenModules) {
  const patterns = [
    { group: ['@dev/*', '**/dev/**'], message: 'Production code must not import from dev/.' },
    ...forbiddenModules.map((name) => ({ group: [name], message: 'It is in a higher layer.' })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'throwIfAborted' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const TEXT_PROPS = '/^(aria-label|label|title|subtitle|message|placeholder|hint)$/';
const UNTRANSLATED_TEXT = [
  'JSXText[value=/[A-Za-z]/]',
  'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
  `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=/[A-Za-z]/]`,
].map((selector) => ({ selector, message: 'User-facing text must come from src/i18n.' }));

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9A-Fa-f]{3,8}$|rgba?\\()/]',
  message: 'Colors must come from src/constants/colors.ts.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'src/services/api/generated']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@(dev)?/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The TypeScript compiler checks these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/constants/colors.ts'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...UNTRANSLATED_TEXT, COLOR_LITERAL],
    },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/components/**', 'src/hooks/**', 'src/context/**'], ['@/screens/*']),
  restrictImports(['src/services/**'], REACT_LAYERS),
  restrictImports(['src/domain/**'], [...REACT_LAYERS, '@/services/*', 'react', 'react-native']),
]);
