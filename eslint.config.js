import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier/flat';
import { defineConfig, globalIgnores } from 'eslint/config';

/** The app's folders, from the top. Each may import only from its own row and those below. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['sync'],
  ['api'],
  ['db'],
  ['theme', 'i18n', 'store', 'lib', 'config'],
];

const folders = (names) => names.map((name) => `frontend/src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, above) => ({
  target: folders(layer),
  from: folders(LAYERS.slice(0, above + 1).flat()),
  message: 'Imports point down the list of layers in eslint.config.js.',
}));

const workspaceZones = [
  { target: 'packages/core', from: ['frontend', 'backend', 'content', 'packages/typeset'] },
  { target: 'frontend/src', from: ['backend', 'content', 'packages/typeset'] },
  { target: ['backend', 'content', 'packages'], from: 'frontend' },
];

const RAW_TEXT = {
  name: 'react-native',
  importNames: ['Text'],
  message: "Use the kit's Text, which owns font, size and line height.",
};

// Metro bundles the whole of whatever is imported.
const WHOLE_LIBRARIES = [
  ['lucide-react-native', 'lucide-react-native/icons/<name>'],
  ['date-fns', 'date-fns/<function>'],
  ['zod', 'zod/mini'],
].map(([name, instead]) => ({ name, allowTypeImports: true, message: `Import ${instead}.` }));

const restrictImports = (paths) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { paths }],
});

const restrictPaths = (zones) => ({
  'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
});

// Node and browsers have these, so no test would notice that a phone's engine may not.
const NOT_ON_HERMES = [
  ...['toSorted', 'throwIfAborted', 'isSubsetOf'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto' },
].map((use) => ({ ...use, message: 'Hermes may lack it.' }));

const TESTS = ['**/__tests__/**', 'e2e/**'];

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.turbo/',
    '**/expo-env.d.ts',
    'data*/',
    'frontend/{android,ios}/',
    '**/test-results/',
    '**/playwright-report/',
  ]),
  expo,
  prettier,
  {
    settings: {
      'import/resolver': {
        typescript: { project: `${import.meta.dirname}/frontend/tsconfig.json` },
      },
    },
    rules: {
      ...restrictPaths(workspaceZones),
      // TypeScript checks these, and much faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['frontend/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      ...restrictPaths([...workspaceZones, ...layerZones]),
      ...restrictImports([RAW_TEXT, ...WHOLE_LIBRARIES]),
    },
  },
  { files: ['frontend/src/components/ui/Text.tsx'], rules: restrictImports(WHOLE_LIBRARIES) },
  { files: ['packages/core/src/**/*.ts'], ignores: TESTS, rules: restrictImports(WHOLE_LIBRARIES) },
  {
    // Only the app is React and Expo; Playwright's fixtures, for one, call a `use` of their own.
    ignores: ['frontend/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  {
    files: ['frontend/src/**/*.{ts,tsx}', 'packages/core/src/**/*.ts'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: { 'no-restricted-properties': ['error', ...NOT_ON_HERMES] },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['frontend/*.js'],
    languageOptions: { globals: { jest: 'readonly', __dirname: 'readonly' } },
  },
]);
