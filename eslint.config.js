import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// A server feature may import only the features in earlier rows. See docs/architecture.md.
const SERVER_LAYERS = [
  ['places', 'images', 'access', 'idempotency', 'limits', 'pruning', 'status'],
  ['notices'],
  ['users'],
  ['auth', 'discover'],
  ['grounds'],
  ['matches'],
  ['calendar', 'chat', 'links', 'ratings'],
  ['results'],
  ['challenges', 'wanted', 'tournaments'],
  ['teams'],
  ['rosters'],
  ['blocking'],
  ['home', 'search', 'delivery', 'deletion', 'moderation'],
  ['policies'],
];

// The same for the app. A feature opens a later one's screen by its route's name. See docs/app-code.md.
const APP_LAYERS = [
  ['auth', 'calendar', 'images', 'notices', 'places', 'safety'],
  ['profile', 'grounds', 'teams'],
  ['bookings', 'chat', 'ratings'],
  ['matches'],
  ['challenges', 'rosters', 'wanted'],
  ['tournaments', 'team-pages', 'scheduling'],
  ['discover', 'search', 'owner'],
  ['home'],
];

/**
 * Holds the feature folders under `root` to `layers`. `zones` let each import only from earlier
 * rows, and the config `unplaced` fails every file of a folder that no row names.
 */
function featureOrder(root, layers) {
  const zones = layers.flatMap((layer, row) =>
    layer.map((name) => ({
      target: `${root}/${name}`,
      from: root,
      except: [name, ...layers.slice(0, row).flat()],
      message: 'A feature imports only from earlier rows of its order, in eslint.config.js.',
    })),
  );
  const message = 'Give this feature a place in the order, in eslint.config.js.';
  const unplaced = {
    files: [`${root}/**/*.{js,jsx}`],
    ignores: layers.flat().map((name) => `${root}/${name}/**`),
    rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message }] },
  };
  return { zones, unplaced };
}

const serverOrder = featureOrder('server/src/features', SERVER_LAYERS);
const appOrder = featureOrder('mobile/src/features', APP_LAYERS);

const inFolder = (root, names) => names.map((name) => `${root}/${name}`);
const zones = [
  ...serverOrder.zones,
  ...appOrder.zones,
  { target: './rules', from: ['./server', './mobile'] },
  { target: './server', from: './mobile' },
  { target: './mobile/src', from: './server' },
  { target: inFolder('./server/src', ['db', 'http', 'services']), from: './server/src/features' },
  {
    target: inFolder('./mobile/src', ['api', 'components', 'i18n', 'services', 'theme', 'utils']),
    from: inFolder('./mobile/src', ['features', 'navigation']),
  },
];

export default [
  { ignores: ['**/dist/', 'data/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.jsx', '.mjs'],
      'import-x/resolver-next': [
        importX.createNodeResolver({
          extensions: ['.js', '.jsx', '.mjs'],
          alias: { '#rules': [new URL('rules', import.meta.url).pathname] },
        }),
      ],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    ignores: ['rules/**', 'mobile/src/**'],
    languageOptions: { globals: globals.node },
  },
  {
    // Code that runs inside the page, through Playwright or as the web shell.
    files: ['e2e/**', 'bench/**', 'mobile/web/**', 'mobile/src/**/*.web.{js,jsx}'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Rules have no clock of their own: take `now` as an argument.',
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: '19' } },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
        __DEV__: 'readonly',
      },
    },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['mobile/src/**/*.jsx'],
    rules: { 'react/jsx-no-literals': 'error' },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/components/layers/LayerFrame.web.jsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Modal'],
          message: 'Two Modals at once can freeze iOS. Use Sheet, useConfirm or Layer.',
        },
      ],
    },
  },
  {
    files: ['mobile/test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  serverOrder.unplaced,
  appOrder.unplaced,
];
