const { transformSync } = require('esbuild');

module.exports = { process: (source) => transformSync(source, { format: 'cjs' }) };
