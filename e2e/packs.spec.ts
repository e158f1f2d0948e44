import { createAssignment } from '@/api/assignmentsApi';
import { addDays, formatLocalDate } from '@/domain/dates';

import { API_URL } from './support/addresses';
import { createClassWithMember } from './support/api';
import { createStorageState } from './support/devSwitches';
import {
  getControl,
  openParentArea,
  openToday,
  openWorld,
  passAdultCheck,
  pressControl,
  setUpFirstProfile,
  startAsFamily,
} from './support/family';
import { signInAsFamily } from './support/familyAccount';
import { finishSet, leaveSolution, solveCurrentExercise } from './support/player';
import { readDeviceStorage } from './support/deviceStorage';
import { expect, test } from './support/test';

const FULL_TOPIC = 'Mit Geld rechnen';

test.use({ storageState: createStorageState({ adMode: 'available' }) });

function getMathematicsRow(page) {
  return page.getByTestId('pack-mathematics');
}

function getAd(page) {
  return getControl(page, 'Werbung', 'heading');
}

/** Starts in the mathematics world and ends on Downloads. */
async function purchaseFromPadlock(page) {
  await pressControl(page, `${FULL_TOPIC}, Elternbereich`);
  await passAdultCheck(page);
  await pressControl(page, 'Vollversion abonnieren');
  await pressControl(page, 'Zu den Downloads');
}

async function leaveDownloads(page, previousTitle) {
  await pressControl(page, 'Zurück');
  await expect(getControl(page, previousTitle, 'heading')).toBeVisible();
  await pressControl(page, 'Zurück');
}

/** Resolves to a function that reads how many seconds of audio have played since this call. */
async function recordPlayback(page) {
  const playedElements = await page.evaluateHandle(() => {
    const elements = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      elements.push(this);
      return play.call(this);
    };
    return elements;
  });
  return () => playedElements.evaluate((elements) => elements[0]?.currentTime ?? 0);
}

test('acceptance 7: a downloaded subject plays offline with its audio', async ({
  page,
  context,
}) => {
  await setUpFirstProfile(page);
  await openParentArea(page);
  await pressControl(page, /^Downloads/);
  await pressControl(page, 'Mathematik, Klasse 2 herunterladen');
  await expect(getMathematicsRow(page)).toContainText('Offline bereit');
  await page.reload();
  await openParentArea(page);
  await pressControl(page, /^Downloads, 1 Fach offline/);

  await context.setOffline(true);
  await expect(page.getByText('Keine Verbindung', { exact: true })).toBeVisible();
  await expect(getControl(page, 'Deutsch, Klasse 2 herunterladen')).toBeDisabled();

  await leaveDownloads(page, 'Elternbereich');
  await openToday(page);
  await openWorld(page, 'Zahlenberge');
  await pressControl(page, /^Plus bis 100, 0 Sterne/);
  await expect(getControl(page, 'Aufgabe vorlesen')).toBeVisible();
  const readPlayedSeconds = await recordPlayback(page);
  await pressControl(page, 'Aufgabe vorlesen');
  await expect.poll(readPlayedSeconds, { intervals: [100] }).toBeGreaterThan(0.3);
  await solveCurrentExercise(page);

  await context.setOffline(false);
  await page.reload();
  await openToday(page);
  await openWorld(page, 'Zahlenberge');
  await expect(getControl(page, /^Plus bis 100, 3 Sterne/)).toBeVisible();
});

test('acceptance 8: the topics of a damaged pack stay unplayable', async ({ page }) => {
  await page.route('**/packs/mathematics-2-full/file*', async (route) => {
    const response = await route.fetch();
    const body = await response.body();
    // Byte 10 is in the first entry's modification time, so only the checksum reveals the change.
    body[10] ^= 1;
    await route.fulfill({ response, body });
  });
  await setUpFirstProfile(page);
  await openToday(page);
  await openWorld(page, 'Zahlenberge');

  await purchaseFromPadlock(page);
  await expect(getMathematicsRow(page)).toContainText(
    'Download beschädigt, bitte erneut versuchen',
  );

  await leaveDownloads(page, 'Abo');
  await pressControl(page, `${FULL_TOPIC}, Erst herunterladen`);
  await expect(page.getByTestId('adult-question')).toBeVisible();
});

test('acceptance 11: one ad follows a free set, and none follows the purchase', async ({
  page,
}) => {
  await setUpFirstProfile(page);
  await openToday(page);
  await pressControl(page, /Zahlen bis 100, Mathe/);
  for (let count = 0; count < 5; count += 1) {
    await solveCurrentExercise(page);
    await leaveSolution(page);
    await expect(getAd(page)).toBeHidden();
  }
  await pressControl(page, 'Weiter');
  await expect(getAd(page)).toBeVisible();
  await pressControl(page, 'Schließen');

  await openWorld(page, 'Zahlenberge');
  await purchaseFromPadlock(page);
  await expect(getMathematicsRow(page)).toContainText('Offline bereit');
  await leaveDownloads(page, 'Abo');

  // Past the ad interval, only the tier can prevent the next ad.
  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  await pressControl(page, `${FULL_TOPIC}, 0 Sterne`);
  await finishSet(page);
  await openWorld(page, 'Zahlenberge');
  await expect(getControl(page, `${FULL_TOPIC}, 15 Sterne, geschafft`)).toBeVisible();
  await expect(getAd(page)).toBeHidden();
});

test('homework from a full topic is downloaded after a sync and plays offline', async ({
  page,
  context,
}) => {
  const topicId = 'mathematics-2-mit-geld-rechnen';
  const dueDate = addDays(formatLocalDate(new Date()), 2);
  const { teacher, email, schoolClass } = await createClassWithMember(API_URL);
  await createAssignment(teacher, { classId: schoolClass.id, topicId, difficulty: 1, dueDate });
  await startAsFamily(page);
  await signInAsFamily(page, email);
  // Only the record of an active pack has a checksum.
  await expect.poll(() => readDeviceStorage(page)).toContain('sha256');
  await page.reload();
  await openToday(page);

  await context.setOffline(true);
  await pressControl(page, new RegExp(`^Aus deiner Klasse, ${FULL_TOPIC}`));

  await expect(page.getByTestId(new RegExp(`^exercise-${topicId}`))).toBeVisible();
});
