import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { deflateRawSync } from 'node:zlib';

import { expect, test } from '@jest/globals';
import { build, type Plugin } from 'esbuild';

import { createPng } from '../../fixtures/images';
import { encodeCp949, generateNovel } from '../../fixtures/novels';

const TEXT = '똠방각하의 등대';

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

/** Evaluates `expression` with the package as `library`, resolved as for a phone, and no Node or DOM global. */
async function evaluateExpression(packageName: string, expression: string): Promise<unknown> {
  const { outputFiles } = await build({
    stdin: { contents: `export * from '${packageName}'`, resolveDir: __dirname },
    bundle: true,
    write: false,
    globalName: 'library',
    conditions: ['react-native'],
    plugins: [NATIVE_FILES_PLUGIN],
  });
  return runInNewContext(`${outputFiles[0].text};${expression}`, { ...PHONE_GLOBALS });
}

function toLiteral(bytes: Uint8Array): string {
  return `new Uint8Array([${bytes.join()}])`;
}

test.each([
  { encoding: 'euc-kr', bytes: encodeCp949(TEXT) },
  { encoding: 'utf-8', bytes: Buffer.from(TEXT) },
  { encoding: 'utf-16le', bytes: Buffer.from(TEXT, 'utf16le') },
])('@exodus/bytes decodes $encoding', async ({ encoding, bytes }) => {
  const expression = `new library.TextDecoder('${encoding}').decode(${toLiteral(bytes)})`;
  expect(await evaluateExpression('@exodus/bytes/encoding.js', expression)).toBe(TEXT);
});

test('chardet detects Korean', async () => {
  const bytes = encodeCp949(generateNovel({ chapterCount: 1 }));
  expect(await evaluateExpression('chardet', `library.analyse(${toLiteral(bytes)})[0].name`)).toBe('EUC-KR');
});

test('fflate inflates', async () => {
  const bytes = deflateRawSync(Buffer.from([1, 2, 3]));
  expect(await evaluateExpression('fflate', `library.inflateSync(${toLiteral(bytes)}).join()`)).toBe('1,2,3');
});

test('htmlparser2 decodes named entities', async () => {
  const expression = `library.DomUtils.textContent(library.parseDocument('<p>sea&hellip;</p>'))`;
  expect(await evaluateExpression('htmlparser2', expression)).toBe('sea…');
});

test('image-meta reads a size', async () => {
  expect(
    await evaluateExpression('image-meta', `library.imageMeta(${toLiteral(createPng(3, 5))}).height`),
  ).toBe(5);
});
