const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['playwright.config.ts', '**/__tests__/**', 'test/**', 'bench/**'];

/** Source imports point down this list only. */
const LAYERS = [
  ['index.ts', 'dev', 'test', 'bench'],
  ['App.tsx', 'PluginRoot.tsx', 'navigation', 'screens'],
  ['components'],
  ['hooks', 'contexts'],
  ['stores'],
  ['services'],
  ['formats'],
  ['domain', 'constants'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down the layers of docs/architecture.md.',
}));

const nativeModuleZone = {
  target: [
    ...LAYERS.slice(1)
      .flat()
      .filter((path) => path !== 'services'),
    'services/*.ts',
    'services/!(native)/**',
  ].map((path) => (path.includes('.') || path.includes('*') ? path : `${path}/**`)),
  from: 'modules',
  message: 'Only services/native imports the local native modules.',
};

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '**/.expo', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, nativeModuleZone] }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{components,screens,navigation}/**/*.tsx'],
    ignores: [...TEST_FILES, 'components/ui/AppText.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Modal', 'Alert', 'Dimensions', 'useWindowDimensions'],
          message: 'These fail inside the plugin. Use AppText, Sheet and useRootSize.',
        },
      ],
    },
  },
  {
    files: ['{domain,constants,formats}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
  { files: ['**/*.js', ...TEST_FILES], languageOptions: { globals: globals.node } },
]);
