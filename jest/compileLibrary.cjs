const { createHash } = require('node:crypto');
const { extname } = require('node:path');
const { transformSync, version } = require('esbuild');

// With an empty cache, as after an install, Babel took most of the run, and each worker repeated it. Libraries that
// need nothing of Babel but plain TypeScript, JSX and modules are compiled by esbuild instead.

const LOADERS = { '.js': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };
const OPTIONS = {
  format: 'cjs',
  jsx: 'automatic',
  tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
};

module.exports = {
  getCacheKey: (source, file) =>
    createHash('sha1')
      .update(JSON.stringify([version, OPTIONS, file, source]))
      .digest('hex'),
  process: (source, file) => transformSync(source, { ...OPTIONS, loader: LOADERS[extname(file)], sourcefile: file }),
};
