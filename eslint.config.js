const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Each layer may import only the layers after it.
const LAYERS = ['navigation', 'screens', 'components/molecules', 'components/atoms', 'utils', 'i18n', 'domain'];

function forbidImports(target, sources) {
  return { target, from: sources };
}

const getLayerPath = (layer) => `./src/${layer}`;
const UI_PATHS = LAYERS.slice(0, -1).map(getLayerPath);
const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) =>
    forbidImports(getLayerPath(layer), LAYERS.slice(0, index + 1).map(getLayerPath)),
  ),
  forbidImports(LAYERS.slice(2).map(getLayerPath), ['./src/store']),
  forbidImports(['./src/store', './src/adapters'], UI_PATHS),
  forbidImports('./src/adapters', ['./src/store']),
  forbidImports([...LAYERS.map(getLayerPath), './src/store', './src/App.jsx'], ['./src/adapters']),
  forbidImports(['./src', './index.js'], ['./dev', './test', './bench']),
];

const MISSING_ON_HERMES = 'Hermes lacks this API.';
const OFFLINE_ONLY = 'The app makes no network calls.';
const LODASH_ROOT = {
  name: 'lodash',
  message: 'Import lodash/<function>, so that the bundle holds only that function.',
};
const ICONS_ROOT = {
  name: '@expo/vector-icons',
  message: 'Import one icon set, so that the bundle holds only its font.',
};

module.exports = defineConfig([
  globalIgnores(['dist', 'dev/dist', 'android', 'ios', '**/.expo', 'bench/dist', 'coverage']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**', 'index.js'],
    rules: {
      'no-restricted-imports': ['error', LODASH_ROOT, ICONS_ROOT],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: MISSING_ON_HERMES },
        { name: 'Worker', message: MISSING_ON_HERMES },
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: OFFLINE_ONLY })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_ON_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_ON_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_ON_HERMES },
        { object: 'Intl', property: 'Segmenter', message: MISSING_ON_HERMES },
        { object: 'Intl', property: 'PluralRules', message: MISSING_ON_HERMES },
        { property: 'localeCompare', message: 'It creates a collator at each call. Use sortShops.' },
      ],
      'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message: MISSING_ON_HERMES }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [LODASH_ROOT], patterns: [{ regex: '^@?(react|expo)', message: 'The domain layer is pure.' }] },
      ],
    },
  },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['*.config.js', 'dev/metro.config.js', 'dev/tools/**', 'dev/screenshots/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
]);
