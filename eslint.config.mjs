import js from '@eslint/js';
import reactNativeCore from '@react-native/eslint-plugin';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP_FILES = ['App.tsx', 'src/**/*.{ts,tsx}'];
const JEST_FILES = ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}'];
const UNTYPED_FILES = [...JEST_FILES, 'e2e/**/*.ts', 'playwright.config.ts', '**/*.{js,mjs}'];

const TOOLING_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|e2e|bench)/',
  message: 'The app must build without its tooling directories.',
};
const ICON_BARREL_IMPORTS = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel bundles every icon.',
};
const NATIVE_ADAPTER_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?native/',
  message: 'Only index.js imports src/native. Use the Services interface.',
};
const NATIVE_LIBRARY_IMPORTS = {
  regex:
    '^(react-native-(?!reanimated|worklets|gesture-handler|safe-area-context|svg)|@react-native-|@[^/]+/react-native-)',
  message: 'Only src/native imports native-only libraries.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [TOOLING_IMPORTS, ICON_BARREL_IMPORTS, ...patterns] },
    ],
  };
}

/** Builds the config that keeps `directories` from importing `upperDirectories` or `packages`. */
function defineLayer(directories, upperDirectories, packages = []) {
  const sources = [`\\.\\./(.*/)?(${upperDirectories.join('|')})/`, ...packages];
  return {
    files: directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
    ignores: JEST_FILES,
    rules: restrictImports(NATIVE_ADAPTER_IMPORTS, NATIVE_LIBRARY_IMPORTS, {
      regex: `^(${sources.join('|')})`,
      message: 'Imports point one way: screens, store, database and services, domain.',
    }),
  };
}

const UI_DIRECTORIES = ['screens', 'components', 'navigation', 'hooks'];
const IO_DIRECTORIES = ['database', 'services', 'backup', 'photos', 'sharing'];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'vendor']),
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'dev/tsconfig.json'] } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // React Navigation's route types are registered by declaration merging.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: JEST_FILES,
    plugins: { '@react-native': reactNativeCore, 'react-native': reactNative },
    rules: {
      ...restrictImports(NATIVE_ADAPTER_IMPORTS, NATIVE_LIBRARY_IMPORTS),
      '@react-native/no-deep-imports': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      // Node and Chromium have these APIs. Hermes does not.
      'no-restricted-globals': ['error', 'crypto', 'structuredClone', 'TextDecoder'],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
        })),
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { property: 'toSorted' },
      ],
    },
  },
  { files: ['src/native/**/*.{ts,tsx}'], ignores: JEST_FILES, rules: restrictImports() },
  defineLayer(['store'], UI_DIRECTORIES),
  defineLayer(IO_DIRECTORIES, [...UI_DIRECTORIES, 'store']),
  defineLayer(['domain'], [...UI_DIRECTORIES, 'store', ...IO_DIRECTORIES], ['react', '@reduxjs']),
  {
    files: UNTYPED_FILES,
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: JEST_FILES, extends: [jest.configs['flat/recommended']] },
);
