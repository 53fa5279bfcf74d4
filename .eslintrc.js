/** What each layer of `src` may not import. Imports run one way, down this list. */
const FORBIDDEN_LAYERS = {
  navigation: ['database', 'device'],
  screens: ['database', 'device', 'navigation'],
  components: [
    'navigation',
    'screens',
    'store',
    'services',
    'database',
    'device',
  ],
  store: ['navigation', 'screens', 'components', 'database', 'device'],
  services: ['navigation', 'screens', 'components', 'store', 'device'],
  device: [
    'navigation',
    'screens',
    'components',
    'store',
    'services',
    'database',
    'rules',
  ],
  database: [
    'navigation',
    'screens',
    'components',
    'store',
    'services',
    'device',
  ],
  rules: [
    'navigation',
    'screens',
    'components',
    'store',
    'services',
    'database',
    'device',
  ],
};

/** Matches a layer only as the first folder after the leading `../`s, so `types/device` stays allowed. */
const importsOf = layer =>
  ['..', '../..', '../../..'].flatMap(up => [
    `${up}/${layer}`,
    `${up}/${layer}/**`,
  ]);

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'dist',
    'android',
    'ios',
    'test-results',
    'playwright-report',
  ],
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['App.tsx', 'index.js', 'src/**'],
      excludedFiles: ['*.web.ts', '*.web.tsx', 'src/device/web/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'Buffer'].map(name => ({
            name,
            message:
              'Hermes does not have it, and tests on Node would not notice.',
          })),
        ],
      },
    },
    {
      files: ['__tests__/**', 'e2e/**', 'bench/**', 'scripts/**'],
      env: { node: true, es2022: true },
    },
    { files: ['__tests__/**'], env: { jest: true } },
    ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbidden]) => ({
      files: [`src/${layer}/**`],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: forbidden.flatMap(importsOf),
                message: 'Against the layers: see docs/architecture.md.',
              },
            ],
          },
        ],
      },
    })),
  ],
};
