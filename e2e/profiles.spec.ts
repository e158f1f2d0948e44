import {
  answerAdultCheck,
  getControl,
  openParentArea,
  openToday,
  pressControl,
  saveProfile,
  setUpFirstProfile,
  startAsFamily,
} from './support/family';
import { expect, test } from './support/test';

test('acceptance 1: a first profile gets a tile and new-topic cards', async ({ page }) => {
  await setUpFirstProfile(page, { grade: 2 });
  await expect(getControl(page, /, Klasse \d$/)).toHaveCount(1);

  await openToday(page);
  await expect(getControl(page, /^Neu, /)).toHaveCount(4);
  await expect(getControl(page, 'Neu, Zahlen bis 100, Mathe, 0 Sterne')).toBeVisible();
});

test('acceptance 2: a fifth profile cannot be added', async ({ page }) => {
  await startAsFamily(page);
  await openParentArea(page);
  await pressControl(page, /^Profile/);
  for (let count = 0; count < 4; count += 1) {
    await pressControl(page, 'Profil hinzufügen');
    await saveProfile(page);
  }

  await expect(getControl(page, 'Profil hinzufügen')).toBeDisabled();
  await expect(page.getByText('Höchstens 4 Profile')).toBeVisible();
});

test('acceptance 3: three wrong answers lock the adult check for 60 seconds', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-11T10:00:00Z');
  await startAsFamily(page);
  await pressControl(page, 'Elternbereich');
  for (let count = 0; count < 3; count += 1) await answerAdultCheck(page, 1);

  await page.clock.setFixedTime('2027-01-11T10:00:59Z');
  await expect(page.getByText('In 1 Sekunde geht es weiter.')).toBeVisible();
  await expect(getControl(page, '1')).toBeDisabled();

  await page.clock.setFixedTime('2027-01-11T10:01:00Z');
  await expect(getControl(page, '1')).toBeEnabled();
});
