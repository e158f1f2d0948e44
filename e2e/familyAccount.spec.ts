import { execFileSync } from 'node:child_process';

import { exportAccount } from '@/api/accountApi';

import { API_URL, DATABASE_URL } from './support/addresses';
import { createClassWithMember, createFamily, uploadSet } from './support/api';
import { createEmail, deleteAccount, registerAccount } from './support/auth';
import {
  getControl,
  openParentArea,
  openToday,
  pressControl,
  setUpFirstProfile,
  startAsFamily,
} from './support/family';
import { enterInviteCode, openFamilySignIn, signInAsFamily } from './support/familyAccount';
import { finishSet } from './support/player';
import { readDeviceStorage } from './support/deviceStorage';
import { expect, test } from './support/test';

test('acceptance 12: deleting the account empties the device and the server', async ({ page }) => {
  const { parent, email, profileId } = await createClassWithMember(API_URL);
  await uploadSet(parent, { profileId });
  const { account } = await exportAccount(parent);
  const findStoredIds = () => {
    const dump = execFileSync('pg_dump', ['--data-only', DATABASE_URL], {
      encoding: 'utf8',
      maxBuffer: 2 ** 28,
    });
    return [account.id, account.familyId, profileId].filter((id) => dump.includes(id));
  };
  await startAsFamily(page);
  await signInAsFamily(page, email);
  expect(findStoredIds()).toHaveLength(3);

  await deleteAccount(page);

  await expect(getControl(page, 'Im Elternbereich einrichten')).toBeVisible();
  expect(findStoredIds()).toEqual([]);
  expect(await readDeviceStorage(page)).not.toContain(profileId);
});

test('refuses to delete the account offline', async ({ page, context }) => {
  await startAsFamily(page);
  await signInAsFamily(page, (await createFamily(API_URL)).email);
  await context.setOffline(true);

  await pressControl(page, 'Konto und alle Daten löschen');

  await expect(page.getByText('Verbindung erforderlich')).toBeVisible();
});

test('restores stars earned before registering on a second device', async ({
  page,
  otherPage: tablet,
}) => {
  const email = createEmail();
  await setUpFirstProfile(page);
  await openToday(page);
  await pressControl(page, /^Neu, Zahlen bis 100/);
  await finishSet(page);
  await pressControl(page, 'Profil wechseln');
  await openFamilySignIn(page);
  await registerAccount(page, email);
  await expect(page.getByText('Alles gesichert', { exact: true })).toBeVisible();

  await startAsFamily(tablet);
  await signInAsFamily(tablet, email);
  await tablet.reload();
  await openToday(tablet);

  await expect(getControl(tablet, '15 Sterne', 'img')).toBeVisible();
});

test('names an unknown invitation code', async ({ page }) => {
  await startAsFamily(page);
  await signInAsFamily(page, (await createFamily(API_URL)).email);
  await page.reload();
  await openParentArea(page);

  await enterInviteCode(page, 'zzz zzz');

  await expect(page.getByText('Code nicht gefunden')).toBeVisible();
});
