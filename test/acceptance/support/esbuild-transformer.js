const { extname } = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

module.exports = {
  process(source, path) {
    const { code, map } = transformSync(source, {
      loader: LOADERS[extname(path)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      ...(!path.includes('node_modules') && { sourcefile: path, sourcemap: true }),
    });
    return { code, map: map || null };
  },
};
