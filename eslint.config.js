const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const UI_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', '@react-*', 'i18next', 'zustand'];
const DEV_ONLY_DIRECTORIES = ['**/dev/**', '**/test/**', '@test/**'];

/** Forbids `files` to import the given `src` layers and packages. */
function restrictImports(files, layers, packages = []) {
  const group = [...layers.map((layer) => `@/${layer}`), ...packages, ...DEV_ONLY_DIRECTORIES];
  const paths = [
    { name: 'lucide-react-native', allowTypeImports: true, message: 'Import from icons/<name>.' },
    { name: '@expo-google-fonts/lexend', message: 'Import each weight from its own path.' },
    { name: 'zod', message: 'Import zod/v3, which is an eighth of the size.' },
    { name: 'react-native', importNames: ['Alert'], message: 'Use ThemedDialog.' },
    { name: 'react-i18next', importNames: ['useTranslation'], message: 'Use useTranslate.' },
  ];
  const patterns = [{ group, message: 'See the layers in docs/architecture.md.' }];
  return {
    files: files.map((pattern) => `${pattern}.{ts,tsx}`),
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }] },
  };
}

const VIEW_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'test-results', 'playwright-report']),
  expoConfig,
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    // TypeScript and Jest already resolve every import, and these rules parse whole dependencies.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.tsx', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['{App,index}', 'src/**/*'], []),
  restrictImports(['src/{components,hooks}/**/*'], ['screens']),
  restrictImports(['src/{store,theme,i18n}/**/*'], VIEW_LAYERS),
  restrictImports(['src/services/**/*'], [...VIEW_LAYERS, 'store', 'theme', 'i18n'], UI_PACKAGES),
  restrictImports(['src/services/storage/**/*'], [...VIEW_LAYERS, 'store', 'theme']),
]);
