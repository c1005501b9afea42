const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

/** Ordered from top to bottom. A layer imports only from the layers after it. */
const LAYERS = [
  'App.js',
  'screens',
  'features',
  'components',
  'hooks',
  'contexts',
  'logbook',
  'puzzles',
  'utils',
];
const PURE_LAYERS = ['logbook', 'puzzles', 'utils'];
const UI_LAYERS = LAYERS.filter((layer) => !PURE_LAYERS.includes(layer));
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];
const SERVICE_PACKAGES = [
  'expo-file-system',
  'expo-sharing',
  'expo-document-picker',
  'expo-clipboard',
];

const toGlob = (layer) => (layer.endsWith('.js') ? layer : `${layer}/**`);

const zones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: ['services', ...LAYERS.slice(0, index)],
    message: 'A layer imports only from the layers below it; services arrive as props.',
  })),
  { target: 'services', from: UI_LAYERS, message: 'Services import only the pure layers.' },
  {
    target: ['index.js', 'services', ...LAYERS],
    from: TOOLING_DIRECTORIES,
    message: 'Stand-ins and sample data must stay out of the production bundle.',
  },
];

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'test-results', 'bench/output'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'services', ...LAYERS].map(toGlob),
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-console': 'error',
    },
  },
  {
    files: UI_LAYERS.map(toGlob),
    rules: { 'no-restricted-imports': ['error', { patterns: SERVICE_PACKAGES }] },
  },
  {
    files: PURE_LAYERS.map(toGlob),
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }] },
  },
  {
    files: ['**/__tests__/**', 'test/app/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
  {
    files: ['**/*.config.js', '**/__tests__/**', 'test/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
