import { test } from '@jest/globals';
import { Platform } from 'react-native';

/** Defines a test only in the Jest project of `platform`. */
export function testOn(platform: 'android' | 'ios', name: string, run: () => Promise<void>): void {
  if (Platform.OS === platform) test(name, run);
}
