import native from 'eslint-config-universe/flat/native.js';
import globals from 'globals';

const mayNotImport = (...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group }] }],
});
const DEV = ['**/dev/**', '@majung/dev'];
const SERVER = ['**/server/**', '@majung/server'];
const APP = ['**/app/src/**', '@majung/app'];

export default [
  { ignores: ['**/dist/', '**/.expo/', 'app/android/', 'app/ios/'] },
  ...native,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals['shared-node-browser'] },
    rules: {
      // `npm run lint` runs Prettier itself, over more than JavaScript.
      'prettier/prettier': 'off',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['server/**', 'bench/**', 'dev/**', '**/test/**', '.ci/**', '**/*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['dev/**', 'test/**', '**/public/**'], languageOptions: { globals: globals.browser } },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },

  // Imports run one way: dev → app, server → rules.
  { files: ['rules/src/**'], rules: mayNotImport(...DEV, ...SERVER, ...APP, 'node:*') },
  { files: ['server/*.js', 'server/src/**'], rules: mayNotImport(...DEV, ...APP) },
  { files: ['app/*.js', 'app/src/**'], rules: mayNotImport(...DEV, ...SERVER, 'recoil') },
  { files: ['app/src/state/**'], rules: mayNotImport(...DEV, ...SERVER) },
  {
    // The system can run the trip with no screen.
    files: ['app/src/{trip,api}/**'],
    rules: mayNotImport(...DEV, ...SERVER, 'recoil', 'react', 'react-*', 'expo', 'expo-*'),
  },
];
