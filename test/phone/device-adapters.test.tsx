import { setImmediate } from 'node:timers/promises';

import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { createPhonePlatform } from '../../src/platform/phone-platform';
import { measureLineTexts, PARAGRAPH_STYLE } from '../contracts/text';
import { device, setAppState, SYSTEM_BRIGHTNESS } from './native/device';
import { writeUserFile } from './native/user-files';
import { testOn } from './support/platform-tests';

const createPorts = () => createPhonePlatform().platform;

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('volume keys turn pages by default only on Android', () => {
  expect(createPorts().volumeKeys.isEnabledByDefault).toBe(Platform.OS === 'android');
});

testOn('android', 'the clock resumes a task while timers are suspended', async () => {
  jest.useFakeTimers({ doNotFake: ['requestIdleCallback'] });
  const { clock } = createPorts();
  jest.advanceTimersByTime(60_000);
  await expect(clock.yieldToEventLoop()).resolves.toBeUndefined();
});

testOn('android', 'an imported font also gets its bold and italic styles', async () => {
  await createPorts().fonts.registerFont('imported-1', writeUserFile('font.otf', 'OTTO').uri);
  expect(device.fontFamiliesWithStyles).toEqual(['imported-1']);
});

describe('screen', () => {
  test.each([true, false])('the last of overlapping keep-awake calls wins: %s', async (isEnabled) => {
    const { setKeepAwake } = createPorts().screen;
    await Promise.all([setKeepAwake(!isEnabled), setKeepAwake(isEnabled)]);
    expect(device.keepAwakeTags.size > 0).toBe(isEnabled);
  });

  testOn('ios', 'the brightness applies only while the app is active', async () => {
    await createPorts().screen.setBrightness(0.1);
    setAppState('inactive');
    await setImmediate();
    expect(device.brightness).toBe(SYSTEM_BRIGHTNESS);
    setAppState('active');
    await setImmediate();
    expect(device.brightness).toBe(0.1);
  });

  testOn('ios', 'a brightness that the user set outside the app is the one restored', async () => {
    const { setBrightness } = createPorts().screen;
    await setBrightness(0.1);
    setAppState('background');
    await setImmediate();
    device.brightness = 0.9;
    setAppState('active');
    await setImmediate();
    await setBrightness(null);
    expect(device.brightness).toBe(0.9);
  });
});

describe('line measurer', () => {
  test('a screen reader meets no measuring text', async () => {
    const { platform, PlatformHost } = createPhonePlatform();
    const lines = measureLineTexts(platform.lineMeasurer, [{ text: 'sea' }]);
    render(<PlatformHost />);
    expect(screen.getByText('sea', { includeHiddenElements: true })).toBeTruthy();
    expect(screen.queryByText('sea')).toBeNull();
    await lines;
  });

  testOn('android', 'the measuring width does not round up past the drawn width', async () => {
    // At this density a width of 316 is drawn 830 pixels wide. React Native converts in 32-bit floats.
    const density = 2.625;
    const drawnWidthPixels = 830;
    const { platform, PlatformHost } = createPhonePlatform();
    const lines = measureLineTexts(platform.lineMeasurer, [{ text: 'sea' }], {
      ...PARAGRAPH_STYLE,
      width: 316,
    });
    render(<PlatformHost />);
    const { style } = screen.getByText('sea', { includeHiddenElements: true }).props;
    const { paddingRight = 0 } = StyleSheet.flatten(style);
    const contentWidth = Math.fround(drawnWidthPixels / density) - paddingRight;
    expect(Math.ceil(Math.fround(contentWidth * density))).toBe(drawnWidthPixels);
    await lines;
  });

  test('a request survives a remount of the root', async () => {
    const { platform, PlatformHost } = createPhonePlatform();
    const lines = measureLineTexts(platform.lineMeasurer, [{ text: '바다' }]);
    render(<PlatformHost />).unmount();
    render(<PlatformHost />);
    expect(await lines).toEqual(['바다']);
  });

  test('a lone surrogate does not shift the line breaks', async () => {
    const { platform, PlatformHost } = createPhonePlatform();
    render(<PlatformHost />);
    const lines = await measureLineTexts(platform.lineMeasurer, [
      { text: 'harbour \uD83C lighthouse keeper' },
    ]);
    expect(lines).toEqual(['harbour \uD83C ', 'lighthouse ', 'keeper']);
  });

  /** Returns the outcome, after one minute, of a request whose layout event never arrives. */
  async function measureWithoutLayoutEvent() {
    jest.useFakeTimers();
    jest.spyOn(globalThis, 'setImmediate').mockImplementation(() => undefined);
    const { platform, PlatformHost } = createPhonePlatform();
    const errorKind = measureLineTexts(platform.lineMeasurer, [{ text: 'sea' }]).catch((error) => error.kind);
    render(<PlatformHost />);
    jest.restoreAllMocks();
    jest.advanceTimersByTime(60_000);
    jest.useRealTimers();
    return Promise.race([errorKind, setImmediate('pending')]);
  }

  test('a request without a layout event times out', async () => {
    expect(await measureWithoutLayoutEvent()).toBe('unexpected');
  });

  test('a request does not time out in the background', async () => {
    setAppState('background');
    expect(await measureWithoutLayoutEvent()).toBe('pending');
  });
});
