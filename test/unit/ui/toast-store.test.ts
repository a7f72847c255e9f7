import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';

import { createToastStore } from '../../../src/ui/overlays/toast-context';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('opening a sheet does not prolong a toast', () => {
  const store = createToastStore();
  store.setState({ content: { kind: 'success', title: 'Saved' } });
  jest.advanceTimersByTime(2000);
  store.setState({ hostIds: ['root', 'sheet'] });
  jest.advanceTimersByTime(1000);
  expect(store.getState().content).toBeNull();
});

test('a progress toast outlasts the timer of the toast that it replaces', () => {
  const store = createToastStore();
  store.setState({ content: { kind: 'success', title: 'Saved' } });
  store.setState({ content: { kind: 'progress', title: 'Exporting' } });
  jest.runAllTimers();
  expect(store.getState().content?.title).toBe('Exporting');
});
