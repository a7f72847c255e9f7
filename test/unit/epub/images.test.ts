import { expect, test } from '@jest/globals';

import { createPng } from '../../fixtures/images';
import { openBook } from './epub-test-support';

const PNG = Buffer.from(createPng(30, 20, [10, 80, 160]));
const FILES = {
  'Images/바다 1.png': PNG,
  'Images/wrapper.svg': '<svg><image href="바다 1.png"/></svg>',
  'Images/drawing.svg': '<?xml version="1.0"?><svg width="100%" viewBox="0 0 400 250"><path d="M0 0"/></svg>',
  'Images/broken.png': 'not an image',
};

async function openFirstImage(body: string) {
  const source = await openBook({ chapters: [{ path: 'Text/one.xhtml', body }], files: FILES });
  const { blocks } = await source.loadSection(0);
  return source.resources.openImage(blocks[0].format.resourcePath);
}

test.each([
  ['a relative path', '<img src="../Images/바다 1.png"/>'],
  ['an escaped path', `<img src="${encodeURI('./../Images/바다 1.png')}?v=2"/>`],
  ['a path from the root', '<img src="/OEBPS/Images/바다 1.png"/>'],
  ['a path that climbs above the root', '<img src="../../../../OEBPS/Images/바다 1.png"/>'],
  ['a path in another case and normalization', `<img src="${'..\\IMAGES\\바다 1.PNG'.normalize('NFD')}"/>`],
  ['an inline SVG wrapper', '<svg viewBox="0 0 3 2"><image xlink:href="../Images/바다 1.png"/></svg>'],
  ['an SVG file that wraps it', '<img src="../Images/wrapper.svg"/>'],
  ['a data URL', `<img src="data:image/png;base64,${PNG.toString('base64')}"/>`],
])('finds a picture through %s', async (_, body) => {
  const image = await openFirstImage(body);
  const chunks = [];
  for await (const chunk of image.readChunks()) chunks.push(chunk);
  expect(image).toMatchObject({ width: 30, height: 20, fileName: expect.stringMatching(/^[\w-]+\.png$/) });
  expect(Buffer.concat(chunks)).toEqual(PNG);
});

test('sizes a vector drawing by its viewBox', async () => {
  expect(await openFirstImage('<img src="../Images/drawing.svg"/>')).toMatchObject({
    width: 400,
    height: 250,
  });
});

test.each([
  'https://pictures.invalid/a.png',
  '//pictures.invalid/a.png',
  'missing.png',
  '../Images/broken.png',
  'data:image/png;base64,***',
])('has no image for %s', async (src) => {
  expect(await openFirstImage(`<img src="${src}"/>`)).toBeNull();
});
