const PHONE_ONLY_TRAPS = [
  {
    name: 'react-native',
    importNames: ['Alert'],
    message: 'Alert does nothing in the preview. Use ConfirmSheet.',
  },
  {
    name: 'date-fns',
    message: 'Import date-fns/<function>: Metro keeps the whole index.',
  },
];
const NO_SEGMENTER = 'Hermes has no Intl.Segmenter. Use unicode-segmenter.';

/** Imports run one way, from the first layer to the last. */
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'context',
  'data',
  'api',
  'domain',
];
const folders = names => names.map(name => `**/../${name}/**`);
const TOOLING = folders(['dev', 'test', 'bench', 'scripts']);
const REACT = ['/react', 'react-native*', 'expo*', '@react-*/**'];
const above = layer => folders(LAYERS.slice(0, LAYERS.indexOf(layer)));

const forbid = (files, group) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: PHONE_ONLY_TRAPS,
        patterns: [
          {
            group: [...TOOLING, ...group],
            message: 'See the import directions in docs/architecture.md.',
          },
        ],
      },
    ],
  },
});
const layer = (name, more = []) =>
  forbid(
    [`src/${name}/**`],
    [...above(name), ...folders(['native', 'functions']), ...more],
  );

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build', '.dev-data', 'android', 'ios', '!.*.js'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**', 'bench/**'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['test/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
    { files: ['test/native/**'], env: { jest: true, node: true } },
    {
      files: ['*.mjs', '*.cjs'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      // These pass in Node and Chromium and throw on Hermes.
      files: ['App.tsx', 'src/**', 'native/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'TextDecoder',
          'Buffer',
          'window',
          'document',
          '__DEV__',
        ],
        'no-restricted-properties': [
          'error',
          { object: 'Intl', property: 'Segmenter', message: NO_SEGMENTER },
          ...[
            'RelativeTimeFormat',
            'PluralRules',
            'ListFormat',
            'Locale',
            'DisplayNames',
            'supportedValuesOf',
          ].map(property => ({ object: 'Intl', property })),
          ...[
            'graphemes',
            'minGraphemes',
            'maxGraphemes',
            'words',
            'minWords',
            'maxWords',
          ].map(property => ({ object: 'v', property, message: NO_SEGMENTER })),
          { object: 'AbortSignal', property: 'timeout' },
          { object: 'Object', property: 'groupBy' },
          { property: 'toSorted' },
        ],
      },
    },
    forbid(['App.tsx', 'index.js', 'native/**'], folders(['functions'])),
    forbid(['src/**'], folders(['native', 'functions'])),
    layer('components'),
    layer('hooks'),
    layer('context'),
    layer('data', REACT),
    layer('api', REACT),
    layer('domain', [
      ...REACT,
      'firebase*',
      ...folders(['device', 'theme', 'utils']),
    ]),
    forbid(
      ['functions/src/**'],
      ['**/../src/*', '!**/../src/domain', ...folders(['native'])],
    ),
  ],
};
