import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['test/**', '**/*.test.{ts,tsx}'];
const notOnHermes = 'Hermes lacks this, so it would pass in a browser and crash on a phone.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'app/android', 'app/ios', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{core,client,app}/src/**'],
    ignores: tests,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'Iterator', 'DisposableStack', 'AsyncDisposableStack'].map((name) => ({
          name,
          message: notOnHermes,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'Literal[regex.flags=/v/]',
          'VariableDeclaration[kind=/using/]',
          // The helpers of iterators, as in `map.values().filter(…)`.
          "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']",
        ].map((selector) => ({ selector, message: notOnHermes })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'crypto', property: 'randomUUID', message: notOnHermes },
        { object: 'Array', property: 'fromAsync', message: notOnHermes },
        { object: 'RegExp', property: 'escape', message: notOnHermes },
        ...['toSorted', 'getOrInsert', 'getOrInsertComputed', 'formatRange'].map((property) => ({
          property,
          message: notOnHermes,
        })),
        {
          property: 'formatToParts',
          message: 'On iOS, Hermes lacks this for numbers and guesses it for dates.',
        },
        ...[
          'Locale',
          'DurationFormat',
          'DisplayNames',
          'supportedValuesOf',
          'RelativeTimeFormat',
          'PluralRules',
          'ListFormat',
          'Segmenter',
        ].map((property) => ({ object: 'Intl', property, message: notOnHermes })),
        { object: 'Alert', property: 'alert', message: 'This does nothing in a browser. Use useConfirm.' },
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'Await it, or the test passes whatever the property finds.',
        },
      ],
    },
  },
  // Playwright reads a fixture's needs from its first parameter, which must be a pattern even when empty.
  { files: tests, rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
);
