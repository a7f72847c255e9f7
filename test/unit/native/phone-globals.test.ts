import { deflateRawSync } from 'node:zlib';

import { expect, test } from '@jest/globals';

import { evaluateInPhoneRuntime } from '../../../tools/phone-runtime';
import { createPng } from '../../fixtures/images';
import { encodeCp949, generateNovel } from '../../fixtures/novels';

const TEXT = '똠방각하의 등대';

function toLiteral(bytes: Uint8Array): string {
  return `new Uint8Array([${bytes.join()}])`;
}

test.each([
  { encoding: 'euc-kr', bytes: encodeCp949(TEXT) },
  { encoding: 'utf-8', bytes: Buffer.from(TEXT) },
  { encoding: 'utf-16le', bytes: Buffer.from(TEXT, 'utf16le') },
])('@exodus/bytes decodes $encoding', async ({ encoding, bytes }) => {
  const expression = `new library.TextDecoder('${encoding}').decode(${toLiteral(bytes)})`;
  expect(await evaluateInPhoneRuntime('@exodus/bytes/encoding.js', expression)).toBe(TEXT);
});

test('chardet detects Korean', async () => {
  const bytes = encodeCp949(generateNovel({ chapterCount: 1 }));
  expect(await evaluateInPhoneRuntime('chardet', `library.analyse(${toLiteral(bytes)})[0].name`)).toBe(
    'EUC-KR',
  );
});

test('pako inflates', async () => {
  const bytes = deflateRawSync(Buffer.from([1, 2, 3]));
  expect(await evaluateInPhoneRuntime('pako', `library.inflateRaw(${toLiteral(bytes)}).join()`)).toBe(
    '1,2,3',
  );
});

test('htmlparser2 decodes named entities', async () => {
  const expression = `library.DomUtils.textContent(library.parseDocument('<p>sea&hellip;</p>'))`;
  expect(await evaluateInPhoneRuntime('htmlparser2', expression)).toBe('sea…');
});

test('image-meta reads a size', async () => {
  expect(
    await evaluateInPhoneRuntime('image-meta', `library.imageMeta(${toLiteral(createPng(3, 5))}).height`),
  ).toBe(5);
});
