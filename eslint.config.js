const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Matches a relative import of a module inside any of `directoryNames`. */
function matchDirectories(directoryNames) {
  return `^(\\.\\.?/)+(src/)?(${directoryNames.join('|')})/`;
}

function forbidLayers(directoryNames, { allowTypeImports = false } = {}) {
  return {
    regex: matchDirectories(directoryNames),
    allowTypeImports,
    message: 'Imports run one way: screens -> hooks -> services -> domain <- functions.',
  };
}

const NO_BARRELS = {
  regex: '^(lucide-react-native(/icons)?|date-fns(/locale)?|@expo-google-fonts/[^/]+|zod)$',
  allowTypeImports: true,
  message:
    'Metro bundles the whole package. Import a subpath: lucide-react-native/icons/<name>, ' +
    'date-fns/<function>, @expo-google-fonts/<family>/<weight> or zod/v3.',
};
const NO_FIREBASE_CLIENT = {
  regex: '^@?firebase(/|$)',
  allowTypeImports: true,
  message: 'Only src/services/backend imports the Firebase client SDK.',
};
const NO_SERVER_PACKAGES = {
  regex: '^(node:|firebase-admin|firebase-functions)',
  message: 'This code runs on Hermes, which has no Node APIs.',
};
const NO_UI_PACKAGES = {
  regex: '^@?(react|expo)($|[-/])',
  message: 'This code runs on the server, which has no React or Expo.',
};
const NO_TOOLING = {
  regex: matchDirectories(['dev', 'test', 'bench', 'scripts']),
  message: 'The release must build with dev/, test/, bench/ and scripts/ deleted.',
};

const APP_PATTERNS = [NO_TOOLING, NO_SERVER_PACKAGES, forbidLayers(['functions'])];
const NO_UI_LAYERS = forbidLayers(['screens', 'components', 'hooks', 'navigation', 'context'], {
  allowTypeImports: true,
});

/** A later entry replaces an earlier entry's patterns, so each one lists all that apply. */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [NO_BARRELS, ...patterns] },
      ],
    },
  };
}

const NO_PHYSICAL_SPACING = {
  selector: 'Property[key.name=/^(margin|padding)(Left|Right)$/]',
  message: 'Use the Start or End property, which mirrors in right-to-left layouts.',
};
const NO_HEX_COLORS = {
  selector: 'Literal[value=/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$/i]',
  message: 'Use a colour token from src/theme.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/{dist,lib,generated,.expo,.cache}/',
    '{android,ios,test-results,playwright-report}/',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // These rules parse every imported package to repeat checks that tsc makes.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // Metro inlines environment variables only in app code; Node reads them at run time.
    files: ['{scripts,bench,test,functions}/**', 'dev/functions/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },

  restrictImports(['{dev,bench}/**/*.{ts,tsx}'], []),
  restrictImports(['scripts/**/*.ts'], [NO_FIREBASE_CLIENT]),
  restrictImports(
    ['{domain,content}/**/*.ts'],
    [
      NO_TOOLING,
      NO_FIREBASE_CLIENT,
      NO_SERVER_PACKAGES,
      NO_UI_PACKAGES,
      forbidLayers(['src', 'functions']),
    ],
  ),
  restrictImports(
    ['functions/**/*.ts'],
    [NO_TOOLING, NO_FIREBASE_CLIENT, NO_UI_PACKAGES, forbidLayers(['src'])],
  ),
  restrictImports(['index.ts', 'src/**/*.{ts,tsx}'], [...APP_PATTERNS, NO_FIREBASE_CLIENT]),
  restrictImports(
    ['src/screens/**/*.{ts,tsx}'],
    [...APP_PATTERNS, NO_FIREBASE_CLIENT, forbidLayers(['services'], { allowTypeImports: true })],
  ),
  restrictImports(
    ['src/components/**/*.{ts,tsx}'],
    [
      ...APP_PATTERNS,
      NO_FIREBASE_CLIENT,
      forbidLayers(['screens', 'services'], { allowTypeImports: true }),
    ],
  ),
  restrictImports(
    ['src/hooks/**/*.{ts,tsx}'],
    [...APP_PATTERNS, NO_FIREBASE_CLIENT, forbidLayers(['screens'], { allowTypeImports: true })],
  ),
  restrictImports(
    ['src/services/**/*.{ts,tsx}'],
    [...APP_PATTERNS, NO_FIREBASE_CLIENT, NO_UI_LAYERS],
  ),
  restrictImports(['src/services/backend/**/*.{ts,tsx}'], [...APP_PATTERNS, NO_UI_LAYERS]),

  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', NO_PHYSICAL_SPACING, NO_HEX_COLORS] },
  },
  {
    files: ['src/theme/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', NO_PHYSICAL_SPACING] },
  },
]);
