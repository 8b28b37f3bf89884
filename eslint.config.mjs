import { readdirSync } from 'node:fs';

import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Top to bottom: a folder imports only from its own row and the rows below. */
const LAYERS = [
  ['Routes'],
  ['Screens'],
  ['Components', 'Hooks'],
  ['Stores'],
  ['Services'],
  ['Planner'],
  ['Constants', 'Types', 'Utils'],
];
const FOLDERS = LAYERS.flat();
const PURE_FOLDERS = ['Planner', 'Types', 'Utils'];
const SCREENS = readdirSync(new URL('app/Screens', import.meta.url));

const forbid = (regex, message) => ({ regex, message });

function importRule(folder, above) {
  const patterns = [
    // A screen has Components/ of its own, one step up from its hooks.
    forbid(
      `^(\\.\\./){${folder === 'Screens' ? 2 : 1},}(app/)?(${FOLDERS.join('|')})/`,
      'Import another folder by its @ alias.',
    ),
  ];
  if (above.length > 0) patterns.push(forbid(`^@(${above.join('|')})/`, 'Imports run downward.'));
  if (folder !== 'Services') {
    patterns.push(forbid('^@Modules/|/modules/', 'Only Services talk to the native module.'));
  }
  if (folder === 'Screens') {
    patterns.push(
      forbid(`^(@Screens/|(\\.\\./)+(${SCREENS.join('|')})/)`, "A screen's folder is its own."),
    );
  }
  if (PURE_FOLDERS.includes(folder)) {
    patterns.push(forbid('^(@?react|@?expo|zustand)', 'This folder is plain TypeScript.'));
  }
  return {
    files: [`app/${folder}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const CLOCK_MESSAGE = 'Only the clock service reads the clock.';

export default typescript.config(
  { ignores: ['android', 'ios', 'build', 'dist', '.expo', 'test-results', 'playwright-report'] },
  typescript.configs.recommended,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?[a-z]'], ['^@[A-Z]'], ['^\\.']] },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}', '{tests,e2e,bench}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest, ...globals.browser } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', 'app/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['app/**'],
    ignores: ['app/Services/Clock/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: CLOCK_MESSAGE,
        },
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: CLOCK_MESSAGE,
        },
      ],
    },
  },
  LAYERS.flatMap((layer, row) =>
    layer.map((folder) => importRule(folder, LAYERS.slice(0, row).flat())),
  ),
  prettier,
);
