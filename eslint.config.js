const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const prettierConfig = require('eslint-config-prettier/flat')
const jestPlugin = require('eslint-plugin-jest')

const { hermesRules } = require('./config/eslint/hermesRules')
const { layerZones } = require('./config/eslint/layerZones')

const JEST_FILES = ['**/*.test.{ts,tsx}', 'test/**']

/** The reasons for which the React Compiler skips a component that Expo's preset does not report. */
const compilerBailoutRules = {
  'react-hooks/hooks': 'error',
  'react-hooks/invariant': 'error',
  'react-hooks/rule-suppression': 'error',
  'react-hooks/syntax': 'error',
  'react-hooks/todo': 'error',
}

module.exports = defineConfig([
  globalIgnores(['server/', 'ios/', 'android/', '**/dist/', '**/.expo/', '**/*.generated.ts']),
  expoConfig,
  prettierConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      // Otherwise import/no-cycle parses every imported package, even with `ignoreExternal`.
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@(dev|test)?/',
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', '{src,dev,config}/**/*.{ts,tsx}'],
    ignores: JEST_FILES,
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      ...compilerBailoutRules,
      ...hermesRules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
    },
  },
  {
    files: JEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
])
