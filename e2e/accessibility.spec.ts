import { AxeBuilder } from '@axe-core/playwright';
import { omit } from 'es-toolkit';

import { JOURNEYS } from './screenshots/journeys';
import { expect, test } from './support/test';

const FAILING_IMPACTS = ['serious', 'critical'];
/** These take long and show no kind of screen that the other journeys lack. */
const OMITTED_JOURNEYS = [
  'worlds',
  'player in calm mode',
  'child with an empty plan',
  'child with a started day',
  'child with a finished day',
  'parent with a long history',
  'parent with a changing pack list',
  'parent with an expired subscription',
  'parent with too many profiles',
  'parent without a connection',
  'parent with an ended session',
  'teacher with a growing class',
  'teacher with account errors',
  'teacher with a lost connection',
];

// One test checks up to 15 screens.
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

for (const [name, runJourney] of Object.entries(omit(JOURNEYS, OMITTED_JOURNEYS))) {
  test(`axe finds no serious violation: ${name}`, ({ page }) => runJourney(page, checkScreen));
}
