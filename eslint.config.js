import { fileURLToPath } from 'node:url';
import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { zones } from './eslint.layers.js';

const missingOnHermes = {
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'DisplayNames' },
      { object: 'Intl', property: 'supportedValuesOf' },
      { object: 'AbortSignal', property: 'any' },
      { property: 'formatToParts' },
    ].map((ban) => ({ ...ban, message: 'Phones (Hermes) lack this.' })),
    {
      object: 'Alert',
      property: 'alert',
      message: 'Use confirm() or toast(): they work on the web.',
    },
  ],
};

const iteratorHelpers = {
  selector:
    'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|toArray|take|drop)$/] > CallExpression.object[callee.property.name=/^(keys|values|matchAll)$/]:not([callee.object.name=/^(Object|routes)$/])',
  message: 'Phones (Hermes) lack iterator helpers: spread into an array first.',
};

const needs = (elements, attributes, message) => ({
  selector: `JSXOpeningElement[name.name=/^(${elements})$/]:not(:has(> JSXAttribute[name.name=/^(${attributes})$/])):not(:has(> JSXSpreadAttribute))`,
  message,
});

const labelledControls = [
  needs('Pressable|TouchableOpacity', 'role|accessibilityRole', 'A control needs a role.'),
  needs(
    'Pressable|TouchableOpacity|TextInput|Switch',
    'aria-label|accessibilityLabel',
    'A control needs a label.',
  ),
  needs('IconButton|TextField|FormField|Segmented', 'label', 'A control needs a label.'),
  needs('Image', 'alt|accessibilityLabel', 'An image needs a label; "" marks it as decoration.'),
];

const neverImport = (...group) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [{ group, message: 'Imports run one way: see docs/architecture.md.' }] },
  ],
});

const root = fileURLToPath(new URL('.', import.meta.url));
const aliases = ['mobile', 'rules', 'server'].map((folder) => [`#${folder}`, root + folder]);

const tests = ['**/*.test.{js,jsx}', 'mobile/tests/**'];

export default [
  { ignores: ['web', 'data', 'mobile/{dist,ios,android,.expo,rules}'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    plugins: { import: imports },
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    settings: {
      'import/ignore': ['node_modules', '\\.(json|css)$'],
      'import/extensions': ['.js', '.jsx'],
      'import/resolver': { alias: { map: aliases, extensions: ['.js', '.jsx'] } },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import/named': 'error',
      'import/no-duplicates': 'error',
      // Packages are left to Node and Metro, which understand their export maps.
      'import/no-unresolved': ['error', { ignore: ['^[^.#]'] }],
    },
  },
  {
    files: [
      '*.js',
      '{server,scripts,e2e,bench}/**',
      'mobile/*.config.js',
      'mobile/native-config/**',
      'mobile/web-config/**',
      ...tests,
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['e2e/**', 'bench/**', 'scripts/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['{rules,server,mobile}/**/*.{js,jsx}'],
    ignores: [...tests, 'server/testing/**'],
    rules: { 'import/no-restricted-paths': ['error', { basePath: root, zones }] },
  },
  {
    files: ['rules/**'],
    ignores: tests,
    languageOptions: { globals: globals['shared-node-browser'] },
    rules: {
      ...missingOnHermes,
      ...neverImport('node:*'),
      'no-restricted-syntax': ['error', iteratorHelpers],
    },
  },
  {
    files: ['mobile/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': hooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals.browser,
        process: 'readonly',
        require: 'readonly',
        __DEV__: 'readonly',
      },
    },
    rules: {
      'react/jsx-uses-vars': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-key': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['mobile/**/*.{js,jsx}'],
    ignores: tests,
    rules: {
      ...missingOnHermes,
      'no-restricted-syntax': ['error', iteratorHelpers, ...labelledControls],
    },
  },
  { files: ['mobile/tests/**'], languageOptions: { globals: globals.jest } },
];
