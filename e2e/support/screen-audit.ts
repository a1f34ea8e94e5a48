import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

const MIN_TARGET_PIXELS = 44;
const TARGET_SELECTOR = `input, textarea, ${['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`).join(', ')}`;

/** Runs in the page. Text inside a sideways scroller may lie outside the window. */
function findClippedTexts() {
  const isInScroller = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(
      (element) => element.getBoundingClientRect().right > innerWidth + 1 && !isInScroller(element),
    )
    .map((element) => element.textContent);
}

/** Saves a screenshot, and checks accessibility, touch target sizes and horizontal overflow. */
export async function auditScreen(page, name) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
  const smallTargets = await page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, minimum) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minimum)
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TARGET_PIXELS,
    );
  expect
    .soft(
      { seriousViolations, smallTargets, clippedTexts: await page.evaluate(findClippedTexts) },
      name,
    )
    .toEqual({ seriousViolations: [], smallTargets: [], clippedTexts: [] });
}
