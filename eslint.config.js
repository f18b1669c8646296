const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = ['app', 'components', 'domains', 'core', 'tokens'].map((name) => `./src/${name}`);
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
}));

// Expo's TypeScript rules do not match the scripts' extension.
const expoConfigWithScripts = expoConfig.map((config) =>
  config.files?.includes('**/*.ts') ? { ...config, files: [...config.files, '**/*.mts'] } : config,
);

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'src/core/api/generated'] },
  expoConfigWithScripts,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,testing}/**', group: 'internal' }],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/components/ui', from: './src/domains' },
            { target: ['./src', './index.tsx'], from: ['./dev', './testing'] },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.7 MB.',
        },
      ],
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['*.js', '{dev,benchmarks}/*.js'], languageOptions: { globals: globals.node } },
]);
