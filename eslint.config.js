const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const BARE_TEXT_SELECTOR =
  "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > :matches(Literal, TemplateLiteral)";
const IGNORED_ARIA_LABEL_SELECTOR =
  "JSXOpeningElement[name.name=/^(ActivityIndicator|Switch)$/] > JSXAttribute[name.name='aria-label']";
const METHODS_MISSING_IN_HERMES = ['toSorted', 'groupBy', 'union', 'intersection', 'difference'];

const featureDirectories = readdirSync('src/features').map(name => `./src/features/${name}`);

// Imports point one way: app → features → services, shared → theme, i18n, config.
const importZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './e2e', './test'] },
  { target: './src/!(app)/**', from: './src/app' },
  { target: './src/{services,shared,theme,i18n,config}/**', from: './src/features' },
  { target: './src/{theme,i18n,config}/**', from: ['./src/services', './src/shared'] },
  { target: './src/services', from: './src/shared', except: ['./format'] },
  {
    target: ['./src/!(services)/**', './src/services/!(native)/**'],
    from: './src/services/native',
  },
  ...featureDirectories.map(directory => ({
    target: directory,
    from: featureDirectories.filter(other => other !== directory),
  })),
];

module.exports = defineConfig([
  globalIgnores([
    'android',
    'ios',
    'server',
    'build',
    '**/dist',
    'test-results',
    '**/.expo',
    '**/generated.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['e2e/**', 'test/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  // A Playwright fixture without dependencies must still destructure its first parameter.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The preview tolerates these, and a phone crashes on them or ignores them.
      'no-restricted-syntax': [
        'error',
        { selector: BARE_TEXT_SELECTOR, message: 'Wrap text in <Text>.' },
        { selector: IGNORED_ARIA_LABEL_SELECTOR, message: 'Use accessibilityLabel here.' },
      ],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_IN_HERMES.map(property => ({ property })),
      ],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
]);
