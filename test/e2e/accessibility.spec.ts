import { ENCODING_NAMES } from '../../src/ui/strings/encoding';
import { visitScreens } from './support/screen-tour';
import { expect, test } from './support/test';

const CONTROL_PATTERN = /^\s*- '?(?:button|checkbox|radio|slider|switch|tab|textbox)\b(?: "(.*)")?/gm;
const UNTRANSLATED_NAMES = ['English', ...Object.values(ENCODING_NAMES)];

/** A browser has no system text size. This doubles the static styles, which leaves a book's own text alone. */
function doubleTextSize() {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const doubledRule = rule.replace(/(?<=(?:font-size|line-height):)\d+(?=px)/, (size) =>
      String(2 * Number(size)),
    );
    return insertRule.call(this, doubledRule, index);
  };
}

/** Lists the controls that leave the screen sideways, or whose content is taller than they are. */
function listOverflowingControls() {
  const isInScrollingRow = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInScrollingRow(element.parentElement));
  return [...document.querySelectorAll('button, [role=checkbox], [role=radio], [role=switch], [role=tab]')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isOffScreen = (left < 0 || right > innerWidth) && !isInScrollingRow(element);
      return isOffScreen || element.scrollHeight > element.clientHeight + 1;
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

test.describe('in Korean', () => {
  test.use({ locale: 'ko-KR' });

  test('every control has a role and a Korean name', async ({ page }) => {
    await visitScreens(page, 'ko', async (screenName) => {
      const snapshot = await page.locator('body').ariaSnapshot();
      const names = [...snapshot.matchAll(CONTROL_PATTERN)].map(([, name = '']) => name);
      const pressablesWithoutRole = await page
        .locator('[tabindex="0"]:not([role])')
        .evaluateAll((elements) =>
          elements
            .filter((element) => getComputedStyle(element).cursor === 'pointer')
            .map((element) => element.outerHTML),
        );

      expect(names, screenName).not.toEqual([]);
      expect(
        names.filter((name) => !/[가-힣]/.test(name) && !UNTRANSLATED_NAMES.includes(name)),
        screenName,
      ).toEqual([]);
      expect(pressablesWithoutRole, screenName).toEqual([]);
    });
  });
});

test('on a small phone with text at twice its size, no control overflows', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addInitScript(doubleTextSize);
  await visitScreens(page, 'en', async (screenName) => {
    await expect.poll(() => page.evaluate(listOverflowingControls), screenName).toEqual([]);
  });
  await expect(page.getByTestId('comic-page-label')).toHaveCSS('font-size', '24px');
});
