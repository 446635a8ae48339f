import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

// A layer may import only from the layers after it.
const layers = [
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'hooks',
  'theme',
  'stores',
  'db',
  'services',
  'ssh',
  'output',
  'model',
].map(name => `./src/${name}`);

const zones = [
  ...layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1),
    message: 'Imports run down the layers, never up.',
  })),
  {
    target: ['./src', './index.js'],
    from: ['./dev', './test', './bench'],
    message: 'Stand-ins are handed in through <App services>.',
  },
  {
    target: [...layers.filter(layer => layer !== './src/services'), './dev'],
    from: './src/services/phone',
    message: 'Only index.js builds the phone services.',
  },
];

const tests = ['**/*.test.{ts,tsx}'];

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'test-results', 'dev/.state'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [
      ts.configs.recommendedTypeChecked,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}', 'index.js'],
    ignores: tests,
    rules: { 'import-x/no-restricted-paths': ['error', { zones }] },
  },
  // Output and errors can hold secrets, and the console reaches system logs.
  { files: ['src/**'], ignores: tests, rules: { 'no-console': 'error' } },
  {
    files: ['**/*.js', 'test/**', ...tests],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
