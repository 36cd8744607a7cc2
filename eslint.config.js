const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** A layer imports only from those after it. */
const LAYERS = ['app', 'components', 'hooks', 'providers', 'widget', 'stores', 'services'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const forbid = (regex, message) => ({ regex, message, allowTypeImports: true });
const folders = (names) =>
  forbid(`^@/(${names.join('|')})(/|$)`, 'Imports run one way: see docs/architecture.md.');
const FRAMEWORKS = forbid(
  '^(react|expo|@expo|@react-native|firebase|zustand|nativewind)',
  'This layer is pure: take what it needs as arguments.',
);
const EVERYWHERE = [
  { regex: '^\\.(.*/)?(dev|test)/', message: 'Shipped source never imports dev/ or test/.' },
  forbid(`^(\\.\\./)+(${LAYERS.join('|')})/`, 'Reach another layer through @/.'),
  forbid('^zod$', 'zod/mini keeps the script small.'),
];

const imports = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [...EVERYWHERE, ...patterns] }] },
});

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '**/.cache/',
      'assets/generated/',
      'test-results/',
      '**/*-env.d.ts',
    ],
  },
  expo,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    // tsc checks these, and they parse every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  imports('src/**'),
  ...LAYERS.slice(1).map((layer, i) => imports(`src/${layer}/**`, folders(LAYERS.slice(0, i + 1)))),
  imports('src/{locales,constants}/**', folders(LAYERS), FRAMEWORKS),
  imports('src/lib/**', folders([...LAYERS, 'locales', 'constants']), FRAMEWORKS),
  imports('src/data/**', folders([...LAYERS, 'locales', 'constants', 'lib']), FRAMEWORKS),
]);
