import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@jest/globals';
import { DomUtils, parseDocument } from 'htmlparser2';

const SOURCE_DIRECTORY = join(__dirname, '../../../modules/read-aloud/android/src/main');
const manifest = parseDocument(readFileSync(join(SOURCE_DIRECTORY, 'AndroidManifest.xml'), 'utf8'), {
  xmlMode: true,
});
const [service] = DomUtils.getElementsByTagName('service', manifest);

test('playback runs in a private foreground service of the media type', () => {
  expect(service.attribs).toMatchObject({
    'android:exported': 'false',
    'android:foregroundServiceType': 'mediaPlayback',
  });
});

test('the class of the declared service exists', () => {
  const classPath = `${service.attribs['android:name'].replaceAll('.', '/')}.kt`;
  expect(existsSync(join(SOURCE_DIRECTORY, 'java', classPath))).toBe(true);
});

test('speech engines and the speech settings are visible to the app', () => {
  const actions = DomUtils.getElementsByTagName('action', DomUtils.getElementsByTagName('queries', manifest));
  expect(actions.map(({ attribs }) => attribs['android:name'])).toEqual([
    'android.intent.action.TTS_SERVICE',
    'com.android.settings.TTS_SETTINGS',
  ]);
});
