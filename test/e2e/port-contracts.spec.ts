import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { getAndroidJoiner, insertWordJoiners } from '../../src/platform/text/word-joiners';
import * as contracts from '../contracts';
import { KOREAN_PARAGRAPH } from '../contracts/text';
import { expect, test } from './support/test';

const BUNDLE_PATH = '/contracts';

async function serveContractBundle(page) {
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, '../contracts/browser-subjects.ts')],
    bundle: true,
    write: false,
    globalName: 'contractBundle',
    outdir: BUNDLE_PATH,
    publicPath: BUNDLE_PATH,
    loader: { '.ttf': 'file' },
    // The remaining options resolve Expo's packages as Metro does for the web.
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.ts', '.web.js', '.ts', '.tsx', '.js'],
    define: { __DEV__: 'false', global: 'globalThis', 'process.env': '{"EXPO_OS":"web"}' },
  });
  for (const { path, contents } of outputFiles) {
    await page.route(path, (route) => route.fulfill({ body: Buffer.from(contents) }));
  }
  await page.route(`${BUNDLE_PATH}/`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<body><script src="browser-subjects.js"></script>' }),
  );
}

// One page serves every case, since loading the stand-ins costs more than running them.
test("the dev entry's stand-ins meet every port contract", async ({ page }) => {
  await serveContractBundle(page);
  await page.goto(`${BUNDLE_PATH}/`);
  for (const [contractName, contract] of Object.entries(contracts)) {
    for (const [caseIndex, { name, expected }] of contract.entries()) {
      const result = await page.evaluate(
        (args) => globalThis.contractBundle.runContractCase(...args),
        [contractName, caseIndex],
      );
      expect.soft(result, `${contractName}: ${name}`).toEqual(expected);
    }
  }
});

// Chromium and Android both find line breaks with ICU, so this checks the rules that the joiners rely on.
for (const apiLevel of [28, 35]) {
  test(`the joiners for Android API level ${apiLevel} keep Korean words whole under ICU's rules`, async ({
    page,
  }) => {
    const joiner = getAndroidJoiner(apiLevel);
    const [text] = insertWordJoiners([KOREAN_PARAGRAPH], joiner);
    const segments = await page.evaluate((joinedText) => {
      const iterator = new Intl.v8BreakIterator('ko', { type: 'line' });
      iterator.adoptText(joinedText);
      const offsets = [iterator.first()];
      while (iterator.next() !== -1) offsets.push(iterator.current());
      return offsets.slice(1).map((end, index) => joinedText.slice(offsets[index], end));
    }, text);
    expect(segments.map((segment) => segment.replaceAll(joiner, '').trim())).toEqual(
      KOREAN_PARAGRAPH.split(' '),
    );
  });
}
