import { expect } from '@playwright/test';

import { getButton, getReaderPage, pressBarButton } from './app';

/** Opens the display settings, presses each `[role, name]` control and closes them. */
export async function changeDisplaySettings(page, ...controls) {
  await pressBarButton(page, 'Display settings');
  for (const [role, name] of controls) await page.getByRole(role, { name, exact: true }).click();
  await getButton(page, 'Close').click();
  await expect(page.getByRole('slider')).toHaveCount(0);
}

/** Returns the first characters of the topmost line of which at least half is in view, in either mode. */
export function readTopLine(page) {
  return getReaderPage(page).evaluate((element) => {
    const viewportTop = element.getBoundingClientRect().top;
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (let offset = 0; offset < node.length; offset += 1) {
        range.setStart(node, offset);
        range.setEnd(node, offset + 1);
        const { top, height } = range.getBoundingClientRect();
        if (top + height / 2 >= viewportTop) return node.data.slice(offset, offset + 24);
      }
    }
    return null;
  });
}

export function waitForFrames(page, frameCount = 3) {
  return page.evaluate(async (count) => {
    for (let frame = 0; frame < count; frame += 1) await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** Scrolls the text by `distance` pixels, in steps that the strip can load ahead of. */
export async function scrollText(page, distance) {
  const stepCount = Math.ceil(Math.abs(distance) / 800);
  for (let step = 0; step < stepCount; step += 1) {
    await getReaderPage(page).evaluate((element, top) => element.scrollBy({ top }), distance / stepCount);
    await waitForFrames(page);
  }
}
