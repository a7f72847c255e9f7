import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import plist from '@expo/plist';
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { DomUtils, parseDocument } from 'htmlparser2';

const PROJECT_DIRECTORY = join(__dirname, '../../..');
const NODE_MODULES_DIRECTORY = join(PROJECT_DIRECTORY, 'node_modules');
const BUILD_DIRECTORY = mkdtempSync(join(tmpdir(), 'prebuild-'));
const ANDROID_DIRECTORY = join(BUILD_DIRECTORY, 'android/app/src');
const MAIN_MANIFEST_PATH = join(ANDROID_DIRECTORY, 'main/AndroidManifest.xml');
const RELEASE_MANIFEST_PATH = join(ANDROID_DIRECTORY, 'release/AndroidManifest.xml');
const IOS_DIRECTORY = join(BUILD_DIRECTORY, 'ios/OfflineNovelReader');

beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(PROJECT_DIRECTORY, path), join(BUILD_DIRECTORY, path), { recursive: true });
  }
  symlinkSync(NODE_MODULES_DIRECTORY, join(BUILD_DIRECTORY, 'node_modules'), 'junction');
  const templatePath = join(NODE_MODULES_DIRECTORY, 'expo/template.tgz');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', templatePath],
    {
      cwd: BUILD_DIRECTORY,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
}, 180_000);

afterAll(() => rmSync(BUILD_DIRECTORY, { recursive: true }));

function readElements(xmlPath: string, tagName: string) {
  return DomUtils.getElementsByTagName(
    tagName,
    parseDocument(readFileSync(xmlPath, 'utf8'), { xmlMode: true }),
  );
}

function listSubdirectories(directory: string): string[] {
  return readdirSync(directory).flatMap((name) =>
    name.startsWith('@') ? listSubdirectories(join(directory, name)) : join(directory, name),
  );
}

/** Merges the permissions of `manifestPaths` with those of every library and local module, as Gradle does. */
function mergePermissions(manifestPaths: string[]): string[] {
  const libraryManifestPaths = [NODE_MODULES_DIRECTORY, join(PROJECT_DIRECTORY, 'modules')]
    .flatMap(listSubdirectories)
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  const permissions = new Set<string>();
  for (const path of [...libraryManifestPaths, ...manifestPaths]) {
    for (const { attribs } of readElements(path, 'uses-permission')) {
      const name = attribs['android:name'].replace('android.permission.', '');
      if (attribs['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
}

describe('Android', () => {
  test('a release has only the permissions of read-aloud, and no INTERNET', () => {
    expect(mergePermissions([MAIN_MANIFEST_PATH, RELEASE_MANIFEST_PATH])).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'POST_NOTIFICATIONS',
      'WAKE_LOCK',
    ]);
  });

  test('a development build can reach Metro', () => {
    expect(mergePermissions([MAIN_MANIFEST_PATH])).toContain('INTERNET');
  });

  test('system backup is off', () => {
    expect(readElements(MAIN_MANIFEST_PATH, 'application')[0].attribs).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])("%s excludes the app's files", (tagName) => {
    const [rules] = readElements(join(ANDROID_DIRECTORY, 'main/res/xml/data_extraction_rules.xml'), tagName);
    const exclusions = DomUtils.getElementsByTagName('exclude', rules).map(({ attribs }) => attribs);
    expect(exclusions).toContainEqual({ domain: 'file', path: '.' });
  });

  test.each(['text/plain', 'application/epub+zip', 'application/zip', 'application/vnd.comicbook+zip'])(
    '"Open with" accepts %s from content URIs only',
    (mimeType) => {
      const { parent: intentFilter } = readElements(MAIN_MANIFEST_PATH, 'data').find(
        ({ attribs }) => attribs['android:mimeType'] === mimeType,
      );
      const dataElements = DomUtils.getElementsByTagName('data', intentFilter);
      expect(dataElements.flatMap(({ attribs }) => attribs['android:scheme'] ?? [])).toEqual(['content']);
    },
  );

  test.each(['orientation', 'screenSize', 'uiMode', 'fontScale', 'locale', 'layoutDirection'])(
    'a change of %s keeps the activity',
    (change) => {
      const [activity] = readElements(MAIN_MANIFEST_PATH, 'activity');
      expect(activity.attribs['android:configChanges'].split('|')).toContain(change);
    },
  );

  test('text is drawn with the line breaks that React Native measured', () => {
    const item = readElements(join(ANDROID_DIRECTORY, 'main/res/values/styles.xml'), 'item').find(
      ({ attribs, parent }) =>
        parent.attribs.name === 'AppTheme' && attribs.name === 'android:useBoundsForWidth',
    );
    expect(DomUtils.textContent(item)).toBe('false');
  });

  test('the bundled serif is one family with two weights', () => {
    const fonts = readElements(join(ANDROID_DIRECTORY, 'main/res/font/xml_gowun_batang.xml'), 'font');
    expect(fonts.map(({ attribs }) => attribs['app:fontWeight'])).toEqual(['400', '700']);
  });

  test('the app has a Korean name', () => {
    expect(readFileSync(join(ANDROID_DIRECTORY, 'main/res/values-b+ko/strings.xml'), 'utf8')).toContain(
      '소설 리더',
    );
  });
});

describe('iOS', () => {
  const readInfoPlist = () => plist.parse(readFileSync(join(IOS_DIRECTORY, 'Info.plist'), 'utf8'));

  test('audio is the only background mode', () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(['audio']);
  });

  test.each(['public.plain-text', 'org.idpf.epub-container', 'public.zip-archive'])(
    '"Open with" accepts %s',
    (type) => {
      expect(readInfoPlist().CFBundleDocumentTypes[0].LSItemContentTypes).toContain(type);
    },
  );

  test('"Open with" delivers a copy, never the original', () => {
    expect(readInfoPlist().LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('the document directory is hidden from the Files app', () => {
    expect(readInfoPlist().UIFileSharingEnabled).toBeUndefined();
  });

  test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    '%s includes landscape',
    (key) => {
      expect(readInfoPlist()[key]).toContain('UIInterfaceOrientationLandscapeLeft');
    },
  );

  test('both weights of the bundled serif are embedded', () => {
    expect(readInfoPlist().UIAppFonts).toEqual(['GowunBatang_400Regular.ttf', 'GowunBatang_700Bold.ttf']);
  });

  test('the app has a Korean name', () => {
    expect(readFileSync(join(IOS_DIRECTORY, 'Supporting/ko.lproj/InfoPlist.strings'), 'utf8')).toContain(
      '소설 리더',
    );
  });
});
