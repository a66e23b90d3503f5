const { extname } = require('node:path');
const { transformSync } = require('esbuild');

// React Native libraries also ship JSX in .js files.
const LOADERS = { '.js': 'jsx', '.mjs': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

module.exports = {
  process: (source, path) =>
    transformSync(source, {
      loader: LOADERS[extname(path)],
      jsx: 'automatic',
      format: 'cjs',
      sourcemap: true,
    }),
};
