const { transformSync } = require('esbuild');

/** A Jest transformer for the modules that need no Babel plugin, which are most of them. */
exports.process = function transformModule(source, filePath) {
  return transformSync(source, {
    loader: filePath.endsWith('.ts') ? 'ts' : 'tsx',
    format: 'cjs',
    jsx: 'automatic',
    // Jest can load a dynamic import only as a `require` call.
    supported: { 'dynamic-import': false },
    // For an .mjs name, esbuild would treat `module.exports` as each import's default export.
    sourcefile: filePath.replace(/\.mjs$/, '.js'),
    sourcemap: true,
  });
};
