import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const DOCKS = ['scene-tree', 'inspector', 'files', 'script', 'output'];

// Each folder, with the other folders that it may import.
const LAYERS = {
  routes: ['screens', 'navigation'],
  screens: ['docks', 'viewport', 'navigation', 'components', 'global', 'core'],
  navigation: ['components', 'global', 'core'],
  global: ['core'],
  docks: ['components', 'global', 'core'],
  viewport: ['components', 'global', 'core'],
  components: ['global'],
  core: [],
  platform: ['core', 'modules'],
  modules: [],
  host: ['core'],
  tools: ['core', 'host'],
};

// The phone runs Hermes, which lacks these.
const NOT_IN_HERMES = {
  globals:
    'Buffer FinalizationRegistry Iterator SharedArrayBuffer WebAssembly crypto structuredClone',
  properties: `toSorted groupBy fromAsync withResolvers union intersection difference isSubsetOf
    symmetricDifference isSupersetOf isDisjointFrom isWellFormed toWellFormed throwIfAborted
    Segmenter PluralRules RelativeTimeFormat ListFormat`,
};

const zones = [
  ...Object.entries(LAYERS).map(([folder, allowed]) => ({
    target: folder,
    from: [...Object.keys(LAYERS), 'tests'].filter((f) => f !== folder && !allowed.includes(f)),
  })),
  ...DOCKS.map((dock) => ({ target: `docks/${dock}`, from: 'docks', except: [dock] })),
  { target: 'components', from: 'global', except: ['theme.js'] },
];

export default defineConfig([
  { ignores: ['.cache/', '.expo/', 'dist/', 'ios/', 'android/', 'Projects/'] },
  expo,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: builtinModules, patterns: [{ regex: '^(node:|react|@react|expo|@expo)' }] },
      ],
    },
  },
  {
    files: ['{core,components,docks,global,navigation,platform,routes,screens,viewport}/**'],
    ignores: ['**/*.web.js'],
    rules: {
      'no-restricted-globals': ['error', ...NOT_IN_HERMES.globals.split(' ')],
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.properties
          .split(/\s+/)
          .map((property) => ({ property, allowObjects: ['z'] })),
      ],
    },
  },
  {
    // Node runs these folders as they are, so their imports name whole files.
    files: ['core/**', 'host/**', 'tools/**'],
    rules: { 'import/extensions': ['error', 'ignorePackages'] },
  },
  {
    files: ['host/**', 'tools/**', 'tests/**', 'plugins/**', '*.cjs'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['tests/screens/**', 'tests/adapters/**'],
    languageOptions: { globals: globals.jest },
  },
]);
