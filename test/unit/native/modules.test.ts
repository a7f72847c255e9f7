import { execFileSync } from 'node:child_process';

import { describe, expect, test } from '@jest/globals';

import {
  findModuleClasses,
  findSyntaxErrors,
  listModuleTargets,
  parseNativeSources,
  PROJECT_DIRECTORY,
  readNativeInterface,
  readTypeScriptInterface,
  type NativePlatform,
} from './module-sources';

function resolveAutolinking(platform: NativePlatform): string {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'];
  return execFileSync(process.execPath, command, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' });
}

const AUTOLINKING_OUTPUT = { android: resolveAutolinking('android'), apple: resolveAutolinking('apple') };

describe.each(listModuleTargets())('$moduleName on $platform', ({ moduleName, platform, classNames }) => {
  const sources = parseNativeSources(moduleName, platform);

  test('has no syntax error', () => {
    expect(findSyntaxErrors(sources)).toEqual([]);
  });

  test('defines the classes that its config names', () => {
    expect(findModuleClasses(sources)).toEqual(classNames);
  });

  test('has the name, functions and events that TypeScript declares', () => {
    expect(readNativeInterface(sources)).toEqual(readTypeScriptInterface(moduleName));
  });

  test.each(classNames)('autolinks %s', (className) => {
    expect(AUTOLINKING_OUTPUT[platform]).toContain(`"${className}"`);
  });
});

test('Android autolinks the package that receives the volume keys', () => {
  expect(AUTOLINKING_OUTPUT.android).toContain('"expo.modules.volumekeys.VolumeKeysPackage"');
});
