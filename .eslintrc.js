const OUTSIDE_APP = ['**/dev/**', '**/test/**', '**/backend/**'];
const ENTRY_POINT_ONLY = ['device', 'api'];

// Each layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['actions'],
  ['db', 'store'],
  ['utils'],
  ['constants'],
  ['domain'],
  ['data'],
];
const PURE_LAYERS = ['actions', 'db', 'store', 'domain'];

const toImportPatterns = layer => [`@${layer}/*`, `../**/${layer}/*`];

const createImportOverride = (layer, forbiddenLayers) => ({
  files: [`src/${layer}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          // The root modules bundle every icon and require a missing peer.
          '@fortawesome/free-solid-svg-icons',
          'react-native-gifted-charts',
          ...(PURE_LAYERS.includes(layer) ? ['react', 'react-native'] : []),
        ],
        patterns: [
          ...OUTSIDE_APP,
          ...forbiddenLayers.flatMap(toImportPatterns),
        ],
      },
    ],
  },
});

const importOverrides = [
  ...LAYERS.flatMap((layers, index) =>
    layers.map(layer =>
      createImportOverride(layer, [
        ...LAYERS.slice(0, index).flat(),
        ...ENTRY_POINT_ONLY,
      ]),
    ),
  ),
  ...[...ENTRY_POINT_ONLY, 'interfaces'].map(layer =>
    createImportOverride(layer, ['navigation', 'screens', 'actions', 'store']),
  ),
];

const message = 'Missing or unreliable on Hermes.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'crypto',
      'Iterator',
      'structuredClone',
      'TextDecoder',
      'URL',
      'URLSearchParams',
      'WebAssembly',
    ].map(name => ({name, message})),
  ],
  'no-restricted-properties': [
    'error',
    {property: 'toSorted', message},
    {property: 'formatToParts', message},
    {object: 'Object', property: 'groupBy', message},
    {object: 'Map', property: 'groupBy', message},
    {object: 'Array', property: 'fromAsync', message},
    ...[
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ].map(property => ({object: 'Intl', property, message})),
  ],
  'no-restricted-syntax': [
    'error',
    {selector: 'Literal[regex.flags=/v/]', message},
    {
      // Iterator helpers, such as `map.values().filter(...)`.
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
      message,
    },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'test-results/', '!.*.js'],
  env: {es2022: true},
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {files: ['App.tsx', 'index.js', 'src/**'], rules: hermesRules},
    ...importOverrides,
  ],
};
