// Approximates the phone's JavaScript runtime in Node, for tests and for the benchmark.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { constants, createContext, runInContext } from 'node:vm';

import { build, type Plugin } from 'esbuild';

/** Like Expo's polyfill, it rejects every encoding but UTF-8. */
class Utf8OnlyTextDecoder extends TextDecoder {
  constructor(label = 'utf-8', options?: TextDecoderOptions) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
    super(label, options);
  }
}

const PHONE_GLOBALS = {
  HermesInternal: {},
  TextDecoder: Utf8OnlyTextDecoder,
  TextEncoder,
  atob,
  btoa,
  WebAssembly: undefined,
};

/** esbuild ignores the "react-native" file map of a package.json, by which Metro selects "*.native.js". */
const NATIVE_FILES_PLUGIN: Plugin = {
  name: 'native-files',
  setup({ onResolve }) {
    onResolve({ filter: /^\..*\.js$/ }, ({ path, resolveDir }) => {
      const nativePath = join(resolveDir, path.replace(/\.js$/, '.native.js'));
      return existsSync(nativePath) ? { path: nativePath } : undefined;
    });
  },
};

/**
 * Evaluates `expression` with the module as `library`, resolved as for a phone, and no Node or DOM global.
 * `variables` become further globals.
 */
export async function evaluateInPhoneRuntime(
  moduleName: string,
  expression: string,
  variables: object = {},
): Promise<unknown> {
  const { outputFiles } = await build({
    stdin: { contents: `export * from ${JSON.stringify(moduleName)}`, resolveDir: __dirname },
    bundle: true,
    write: false,
    globalName: 'library',
    conditions: ['react-native'],
    plugins: [NATIVE_FILES_PLUGIN],
  });
  // A contextified global object would make every access to a global slow.
  const context = Object.assign(createContext(constants.DONT_CONTEXTIFY), PHONE_GLOBALS, variables);
  return runInContext(`${outputFiles[0]?.text};${expression}`, context);
}
