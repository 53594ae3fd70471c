import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { findSmallTargets } from './findSmallTargets';

const FAILING_IMPACTS = ['serious', 'critical'];
/** A phone scrolls by touch or by screen reader, so a scroll view needs no keyboard focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
const EMPTY_SCRIPT = ';';

async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled(
      [...document.images].map((image) => {
        // A lazy image outside the viewport would never decode.
        image.loading = 'eager';
        return image.decode();
      }),
    );
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

async function findAxeViolations(page: Page): Promise<string[]> {
  // AxeBuilder evaluates `axeSource` (1.3 MB by default) twice per analysis; once per page suffices.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? EMPTY_SCRIPT : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    // The default mode opens a second page to merge the results of frames, and the app has none.
    .setLegacyMode()
    .analyze();
  return violations
    .filter((violation) => FAILING_IMPACTS.includes(violation.impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Writes a screenshot to `outputPath`. An accessibility violation fails the test at its end. */
export async function captureScreen(page: Page, outputPath: string): Promise<void> {
  await waitForRendering(page);
  await page.screenshot({ path: outputPath, animations: 'disabled' });
  const violations = [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
  expect.soft(violations, `violations in ${outputPath}`).toEqual([]);
}
