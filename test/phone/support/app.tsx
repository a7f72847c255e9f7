import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';

import { createPhoneApp } from '../../../index';
import { selectFiles } from '../native/user-files';

const JOINERS = /[\u200D\u2060]/g;

configure({ asyncUtilTimeout: 20_000 });

// React and React Native report most misuse only through the console.
beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/** Starts the app as a new process would: on the stored files and database, with nothing in memory. */
export function launchApp(): void {
  const App = createPhoneApp();
  render(<App />);
}

/** Presses the last match, which belongs to the screen or sheet in front. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1));
}

export async function pressBarButton(name: string): Promise<void> {
  await pressControl('Show or hide controls');
  await pressControl(name);
}

export async function launchWithBook(fileName: string, content: string | Uint8Array) {
  launchApp();
  selectFiles({ [fileName]: content });
  await pressControl('Import');
  return screen.findByTestId('book-card');
}

export async function launchWithOpenBook(fileName: string, content: string | Uint8Array): Promise<void> {
  fireEvent.press(await launchWithBook(fileName, content));
  await screen.findByTestId(/^(reader|comic)-page$/);
}

function getTextContent(node): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the text of the page in view, without Android's word joiners. */
export function getPageText(): string {
  return getTextContent(screen.getByTestId('reader-page')).replace(JOINERS, '');
}
