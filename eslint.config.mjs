import reactNativeConfig from '@react-native/eslint-config/flat';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'e2e/**/*.ts',
  'playwright.config.ts',
];

export default defineConfig(
  { ignores: ['**/build/', 'android/', 'ios/', 'test-results/'] },
  reactNativeConfig,
  {
    // The preset forbids the NUL and direction marks that the app removes from text on purpose.
    rules: { 'no-control-regex': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      // Fastify hooks and implementations of async interfaces are async without awaiting.
      '@typescript-eslint/require-await': 'off',
      // Services are closures, so their methods can be destructured.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['src/{components,screens,navigation}/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name="fontSize"]',
          message: 'Use a TYPOGRAPHY variant.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a theme color.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=/(Text|Heading)$/] > JSXExpressionContainer > Literal',
          message: 'A phone renders a string only inside AppText.',
        },
      ],
    },
  },
  { files: ['**/*.test.{ts,tsx}'], rules: { 'jest/expect-expect': 'error' } },
  // Playwright requires a destructuring pattern, even an empty one, as a fixture's first parameter.
  { files: ['e2e/**/*.ts'], rules: { 'no-empty-pattern': 'off' } },
);
