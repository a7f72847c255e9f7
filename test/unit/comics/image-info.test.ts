import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';

import { readImageInfo } from '../../../src/core/formats/image/image-info';
import { createJpegHeader, createPng } from '../../fixtures/images';

function identifyImage(bytes: Uint8Array) {
  return readImageInfo(async (length) => bytes.subarray(0, length));
}

function decodeHex(hex: string): Uint8Array {
  return new Uint8Array(Buffer.from(hex, 'hex'));
}

const GIF_HEADER = decodeHex('474946383961' + '1e002800' + '000000');
const WEBP_HEADER = decodeHex(
  '52494646' + '16000000' + '57454250' + '565038580a000000' + '000000001d0000270000',
);

describe('readImageInfo', () => {
  it.each([
    ['png', createPng(30, 40)],
    ['jpg', createJpegHeader(30, 40)],
    ['gif', GIF_HEADER],
    ['webp', WEBP_HEADER],
  ])('reads the size of a %s image', async (type, bytes) => {
    expect(await identifyImage(bytes)).toEqual({ type, width: 30, height: 40 });
  });

  it('gives the upright size of a photo that is stored sideways', async () => {
    const photo = createJpegHeader(40, 30, { orientation: 6 });
    expect(await identifyImage(photo)).toMatchObject({ width: 30, height: 40 });
  });

  it('finds the size of a JPEG behind a megabyte of metadata', async () => {
    const scan = createJpegHeader(30, 40, { metadataBytes: 1_000_000 });
    expect(await identifyImage(scan)).toMatchObject({ width: 30, height: 40 });
  });

  it('finds the size of a JPEG wherever the first read ends', async () => {
    for (let metadataBytes = 960; metadataBytes < 1000; metadataBytes++) {
      const scan = createJpegHeader(300, 400, { metadataBytes });
      expect(await identifyImage(scan)).toMatchObject({ width: 300, height: 400 });
    }
  });

  it.each([
    ['an empty file', ''],
    ['text that starts like a bitmap', 'BMW drivers waved as the ferry left the harbour.'],
    ['a vector image', '<svg width="30" height="40"></svg>'],
  ])('does not take %s for an image', async (_, content) => {
    expect(await identifyImage(new Uint8Array(Buffer.from(content)))).toBeNull();
  });

  it('gives null or a positive size for any bytes after a signature', async () => {
    const signatures = [createPng(1, 1).subarray(0, 16), [0xff, 0xd8], GIF_HEADER.subarray(0, 6)];
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...signatures), fc.uint8Array(), async (signature, body) => {
        const info = await identifyImage(new Uint8Array([...signature, ...body]));
        expect(info === null || (info.width > 0 && info.height > 0)).toBe(true);
      }),
    );
  });
});
