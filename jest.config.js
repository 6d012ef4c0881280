const ES_MODULE_PACKAGES = '@?react-native|@?expo|@react-navigation|standard-navigation|lucide';
/** Flow types, Expo's inlined variables and the hoisting of `jest.mock` need Babel. */
const BABEL_FILE_PATTERN =
  '/(node_modules/(react-native/|@react-native|@?expo)|test/native/).*\\.[jt]sx?$';

function createProject(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { '\\.[jt]sx?$': babelTransform, ...assetTransforms } = preset.transform;
  const [babelTransformer, babelOptions] = babelTransform;
  return {
    ...preset,
    roots: ['<rootDir>/test/native'],
    transform: {
      [BABEL_FILE_PATTERN]: [babelTransformer, { ...babelOptions, presets: ['babel-preset-expo'] }],
      '\\.m?[jt]sx?$': '<rootDir>/test/native/support/esbuildTransformer.js',
      ...assetTransforms,
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`, '/lib/commonjs/.*\\.js$'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
    fakeTimers: { enableGlobally: true, now: Date.UTC(2027, 0, 13, 12) },
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also transforms the modules that the app imports on demand.
  testTimeout: 120_000,
  maxWorkers: 2,
};
