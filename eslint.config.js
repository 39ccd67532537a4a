import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const app = (...folders) => folders.map((folder) => `./apps/mobile/${folder}`);
const server = (...folders) => folders.map((folder) => `./backend/src/${folder}`);

/** Imports run one way: each `target` may not import from `from`. */
const zones = [
  { target: app('components', 'lib', 'constants'), from: app('app') },
  { target: app('app'), from: app('components/ui', 'lib/api', 'lib/offline') },
  { target: app('components/screens'), from: app('lib/api', 'lib/offline') },
  { target: app('components/ui'), from: app('components/screens', 'lib/hooks', 'lib/api', 'lib/offline') },
  { target: app('lib'), from: app('components') },
  { target: app('lib/api', 'lib/offline'), from: app('lib/hooks') },
  { target: app('lib/api'), from: app('lib/offline') },
  { target: app('lib/device'), from: app('lib/hooks', 'lib/api', 'lib/offline') },
  { target: app('app', 'components', 'lib'), from: ['./backend'] },
  { target: server('api'), from: server('cli') },
  { target: server('services'), from: server('api', 'cli') },
  { target: server('db'), from: server('services', 'api', 'cli') },
  { target: server('core'), from: server('db', 'services', 'api', 'cli') },
  { target: ['./packages/domain/src'], from: ['./apps', './backend'] },
];

const hexColor = '/#([0-9a-fA-F]{6}|[0-9a-fA-F]{3})\\b/';
const noAlert = { object: 'Alert', message: 'It shows nothing on web. Use confirm or toast.' };
const noHex = 'Colors come from the tokens.';

const slips = [
  { selector: `Literal[value=${hexColor}]`, message: noHex },
  { selector: `TemplateElement[value.raw=${hexColor}]`, message: noHex },
  {
    selector:
      "JSXExpressionContainer > LogicalExpression[operator='&&'] > .left[property.name=/^(length|size)$|[cC]ount$/]",
    message: 'A phone cannot draw a bare 0. Compare the number.',
  },
];

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', '**/expo-env.d.ts', 'data', 'test-results', '.*/'] },
  expo,
  { files: ['**/*.ts', '**/*.tsx'], rules: typescript.configs.recommended.at(-1).rules },
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc checks these, and far sooner.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-properties': ['error', noAlert],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['backend/src/**', 'packages/domain/src/**'],
    ignores: ['**/*Tokens.ts'],
    rules: { 'no-restricted-syntax': ['error', ...slips] },
  },
  {
    files: ['apps/mobile/{app,components,lib}/**'],
    ignores: ['**/*Tokens.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...slips,
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > JSXExpressionContainer > Literal[value=' ']",
          message: 'A phone cannot draw a space outside Text.',
        },
      ],
    },
  },
  {
    // A browser forgives these, and a phone crashes.
    files: ['apps/mobile/{components,lib}/**/*.{ts,tsx}', 'packages/domain/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        noAlert,
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
      ],
    },
  },
  {
    // Only app code has its settings inlined.
    files: ['apps/mobile/app.config.ts', 'backend/**', 'scripts/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Jest's mock factories must load modules late, and Playwright's fixtures are not React hooks.
    files: ['apps/mobile/test/**', 'e2e/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
);
