import {
  getControl,
  openParentArea,
  openToday,
  openWorld,
  pressControl,
  saveProfile,
  setUpFirstProfile,
  startAsFamily,
} from './support/family';
import { expect, test } from './support/test';

test.use({ viewport: { width: 320, height: 568 } });

test('the picker shows four profiles without scrolling', async ({ page }) => {
  await startAsFamily(page);
  await openParentArea(page);
  await pressControl(page, /^Profile/);
  for (let count = 0; count < 4; count += 1) {
    await pressControl(page, 'Profil hinzufügen');
    await saveProfile(page);
  }
  await page.reload();

  await expect(getControl(page, /, Klasse \d$/).nth(3)).toBeInViewport({ ratio: 1 });
});

test("the adult check shows the whole keypad below the owl's hint", async ({ page }) => {
  await setUpFirstProfile(page, { grade: 1 });
  await openToday(page);
  await openWorld(page, 'Hello-Hafen');
  await pressControl(page, 'Hello, Erst herunterladen');

  await expect(getControl(page, '0')).toBeInViewport({ ratio: 1 });
});
