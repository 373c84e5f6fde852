import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

export default defineConfig([
  globalIgnores(['.local', '.expo', 'dist', 'supabase/.temp', 'supabase/functions/*/index.ts']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-shadow': 'error',
      'prefer-const': 'error',
      'max-lines': ['error', 250],
      // dependency-cruiser and knip resolve every import, aliases included, in a fraction of the time.
      ...Object.fromEntries(
        ['no-unresolved', 'namespace', 'default', 'no-named-as-default', 'no-named-as-default-member'].map((rule) => [
          `import/${rule}`,
          'off',
        ]),
      ),
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['**/*.test.js'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'object-properties': { include: ['label', 'title', 'text', 'hint'] },
          'jsx-attributes': {
            include: ['label', 'aria-label', 'accessibilityLabel', 'title', 'text', 'placeholder', 'hint', 'note'],
          },
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-f]{6}$/i]', message: 'Colours belong in the theme.' },
      ],
    },
  },
  { files: ['src/shared/theme/**'], rules: { 'no-restricted-syntax': 'off' } },
  { files: ['supabase/functions/**', 'bench/**'], languageOptions: { globals: { Deno: 'readonly' } } },
  { files: ['dev/**', 'test/**', 'bench/**', '**/*.test.js', '*.cjs'], languageOptions: { globals: globals.node } },
  { files: ['**/*.test.js', 'test/support/**'], languageOptions: { globals: globals.jest } },
]);
