import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTORS = ['input', 'textarea', ...CONTROL_ROLES.map((role) => `[role=${role}]`)];

/** Describes each rendered control whose width or height is less than 44 dp. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTORS.join()).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        // WCAG exempts a link inside a sentence.
        .filter((control) => !getComputedStyle(control).display.startsWith('inline'))
        // Chart nodes and map pins receive no touches: the viewport hit-tests them with a radius.
        .filter((control) => getComputedStyle(control).pointerEvents !== 'none')
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `target-size: "${ariaLabel ?? textContent}" is ${offsetWidth}×${offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}
