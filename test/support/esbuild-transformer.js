// Unit tests need no React Native transform, and start several times faster without Babel.
const { transformSync } = require('esbuild');

module.exports = {
  process(source, sourcefile) {
    const loader = sourcefile.endsWith('.ts') ? 'ts' : 'js';
    const { code } = transformSync(source, {
      loader,
      sourcefile,
      format: 'cjs',
      sourcemap: 'inline',
      target: 'node20',
    });
    return { code };
  },
};
