const { transformSync } = require('esbuild');

/** Pure code needs none of React Native's Babel set-up, and starts far sooner without it. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      loader: 'ts',
      format: 'cjs',
      sourcemap: true,
      sourcefile,
      supported: { 'dynamic-import': false },
    }),
};
