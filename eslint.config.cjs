const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Imports run only down this list.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'state',
  'services',
  'domain',
  'config',
];
const zones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
}));

const SERVICE_PACKAGES = [
  '@supabase/*',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'expo-*',
  '!expo-font',
  '!expo-status-bar',
];

const INTERRUPTIBLE_RENDERING = {
  name: 'react',
  importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
  message: 'FlashList changes its own state while rendering, so a discarded render crashes it.',
};

module.exports = defineConfig([
  { ignores: ['**/.cache', '**/.expo', 'dist', 'screenshots', 'supabase/.temp', '**/index.ts'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...zones, { target: './src', from: ['./dev', './scripts', './tests'] }] },
      ],
      'import/no-unresolved': ['error', { ignore: ['^npm:'] }],
    },
  },
  { files: ['App.js', 'src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [INTERRUPTIBLE_RENDERING],
          patterns: [{ group: SERVICE_PACKAGES, message: 'Reach it through src/services.' }],
        },
      ],
    },
  },
  {
    files: ['*.cjs', '*.config.js', 'dev/**', 'scripts/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  { files: ['supabase/functions/**'], languageOptions: { globals: { Deno: 'readonly' } } },
]);
