const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Top to bottom. A layer may import only itself and the layers below it. */
const LAYERS = [
  ['index.ts', 'app'],
  ['components', 'context', 'hooks'],
  ['stores'],
  ['api', 'services'],
  ['constants', 'locales', 'theme'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way: app > components, hooks > stores > services, api > domain.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    '**/*.generated.ts',
    'android',
    'assets',
    'coverage',
    'ios',
    'playwright-report',
    'server',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      // TypeScript checks imports without parsing every dependency a second time.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      // The return type of `createStyles` is the inferred shape of its style sheet.
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: LAYERS.flat(),
              from: ['content', 'dev', 'e2e', 'scripts', 'test'],
              message: 'The app must not bundle development, build or test code.',
            },
            { target: ['content', 'scripts'], from: 'dev', message: 'Only tests import dev/.' },
          ],
        },
      ],
    },
  },
  {
    files: LAYERS.flat().map((layer) => `${layer}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[source.value='es-toolkit']",
          message:
            'Import one function, such as es-toolkit/math/range. Metro bundles a whole index.',
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|node:|axios|zustand)',
              message: 'domain/ imports no React and does no I/O.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'Pass the random source as a parameter.' },
      ],
    },
  },
]);
