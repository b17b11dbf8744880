import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const tests = ['test/**', 'app/__tests__/**'];

const standIns = {
  regex: '(^|/)(dev|test|__tests__)/',
  message: 'Shipped code never imports dev/ or test/.',
};
const server = {
  regex: '^@sanh/server|\\.\\./server/',
  message: 'Share code through common/.',
};
const app = {
  regex: '^@sanh/app|\\.\\./app/',
  message: 'Share code through common/.',
};
const phoneLibraries = {
  group: [
    '@bam.tech/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-blob-util',
    'react-native-device-info',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-share',
    'react-native-webview',
  ],
  message: 'Only Services/Device/ imports a library that needs a phone.',
};
const react = {
  group: ['react', 'react-*', '@react*/*', '@reduxjs/*'],
  message: 'This code is plain TypeScript.',
};

// The preview and the tests have all of these, so only a phone would fail.
const message = 'A phone cannot be counted on to have this.';
const absentGlobals = [
  'Buffer',
  'crypto',
  'document',
  'DOMException',
  'indexedDB',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'process',
  'ReadableStream',
  'sessionStorage',
  'structuredClone',
  'TextDecoder',
  'window',
];
const absentStatics = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  URL: ['canParse', 'parse'],
};
const absentMethods = [
  'getReader',
  'isWellFormed',
  'throwIfAborted',
  'toSorted',
  'toWellFormed',
];

const forbid = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.vite/',
    'app/android/',
    'app/ios/',
    'test-results/',
  ]),
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'object-shorthand': 'error',
    },
  },
  {
    files: ['{app,common,dev,server}/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        {checksVoidReturn: {attributes: false}},
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{app,common,server}/**'],
    ignores: ['server/src/commands/**'],
    rules: {'no-console': 'error'},
  },
  {
    files: ['app/**/*.js'],
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['{app,common}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-restricted-globals': [
        'error',
        ...absentGlobals.map(name => ({name, message})),
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(absentStatics).flatMap(([object, properties]) =>
          properties.map(property => ({object, property, message})),
        ),
        ...absentMethods.map(property => ({property, message})),
      ],
    },
  },
  forbid(['common/**'], standIns, server, app, react),
  forbid(['server/**'], standIns, app),
  forbid(['app/**'], standIns, server, phoneLibraries),
  forbid(['app/Services/Device/**'], standIns, server),
  forbid(['app/Search/**'], standIns, server, phoneLibraries, react),
);
