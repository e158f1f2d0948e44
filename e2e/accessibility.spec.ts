import { AxeBuilder } from '@axe-core/playwright';

import { JOURNEYS } from './screenshots/journeys';
import { expect, test } from './support/test';

const FAILING_IMPACTS = ['serious', 'critical'];
/** `npm test` checks these journeys, and `npm run test:release` the others. */
const CORE_JOURNEYS = ['first launch', 'child', 'player', 'teacher with a new account'];

// One test checks many screens.
test.slow();
// Text in the middle of a fade would fail the contrast rule.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Legacy mode skips the extra page that axe opens to combine frames. The app has no frames. */
function createAxe(page) {
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
}

async function listViolations(axe) {
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** axe requires the label and state of each role, but accepts a control that has no role. */
function listControlsWithoutRole(page) {
  return page
    .locator('div[tabindex="0"]:not([role])')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => getComputedStyle(element).cursor === 'pointer')
        .map((element) => element.textContent),
    );
}

async function checkScreen(page, name) {
  expect.soft(await listControlsWithoutRole(page), `${name}, roles`).toEqual([]);
  expect.soft(await listViolations(createAxe(page)), `${name}, light`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  const contrastAxe = createAxe(page).withRules('color-contrast');
  expect.soft(await listViolations(contrastAxe), `${name}, dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
}

for (const [name, runJourney] of Object.entries(JOURNEYS)) {
  const tag = CORE_JOURNEYS.includes(name) ? [] : ['@release'];
  test(`axe finds no serious violation: ${name}`, { tag }, ({ page }) =>
    runJourney(page, checkScreen),
  );
}
