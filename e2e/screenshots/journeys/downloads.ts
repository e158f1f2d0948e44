import { API_URL } from '../../support/addresses';
import { openParentArea, pressControl, setUpFirstProfile } from '../../support/family';
import { freezeClock, holdRequests, visitDialog, waitForText } from './steps';

async function fulfillWithNewerVersions(route) {
  const { packs } = await (await route.fetch()).json();
  const newerPacks = packs.map((pack) => ({ ...pack, version: pack.version + 1 }));
  await route.fulfill({ json: { packs: newerPacks } });
}

async function fulfillWithDamagedFile(route) {
  const response = await route.fetch();
  await route.fulfill({ response, body: (await response.body()).reverse() });
}

export async function visitDownloadScreens(page, onScreen) {
  await page.route(`${API_URL}/packs/german-*/file*`, fulfillWithDamagedFile);
  await holdRequests(page, `${API_URL}/packs/generalStudies-*/file*`);
  await setUpFirstProfile(page);
  await page.reload();
  await freezeClock(page);
  await openParentArea(page);
  await pressControl(page, /^Downloads/);
  await waitForText(page, /Alle laden.*MB/);
  await onScreen(page, 'downloads-empty');
  await pressControl(page, 'Mathematik, Klasse 2 herunterladen');
  await pressControl(page, 'Deutsch, Klasse 2 herunterladen');
  await waitForText(page, 'Download beschädigt');
  await pressControl(page, 'Sachunterricht, Klasse 2 herunterladen');
  await onScreen(page, 'downloads-active-damaged-running');
  await visitDialog(page, onScreen, 'Mathematik, Klasse 2 entfernen', 'downloads-remove-dialog');

  await page.context().setOffline(true);
  await waitForText(page, 'Keine Verbindung');
  await onScreen(page, 'downloads-offline');
}

export async function visitPackListStates(page, onScreen) {
  await setUpFirstProfile(page, { grade: 1, readAloud: true });
  await page.reload();
  await freezeClock(page);
  await openParentArea(page);
  await onScreen(page, 'parent-home-speech-missing');
  const abortRequests = await holdRequests(page, `${API_URL}/packs`);
  await pressControl(page, /^Downloads/);
  await onScreen(page, 'downloads-loading');
  await abortRequests();
  await waitForText(page, 'gerade nicht erreichbar');
  await onScreen(page, 'downloads-error');

  await page.unroute(`${API_URL}/packs`);
  await page.route(`${API_URL}/packs/german-*/file*`, (route) => route.abort(), { times: 1 });
  await pressControl(page, 'Erneut versuchen');
  await pressControl(page, /^Alle laden ·/);
  await pressControl(page, 'Zurück');
  await page
    .getByText(/7 Fächer offline.*\s1 Download fehlgeschlagen/)
    .waitFor({ timeout: 120_000 });
  await onScreen(page, 'parent-home-download-failed');
  await pressControl(page, /^Downloads/);
  await pressControl(page, 'Deutsch, Klasse 1 erneut herunterladen');
  await waitForText(page, '8 Fächer offline');
  await onScreen(page, 'downloads-complete');

  await page.route(`${API_URL}/packs`, fulfillWithNewerVersions);
  await page.reload();
  await openParentArea(page);
  await pressControl(page, /^Downloads/);
  await waitForText(page, 'Neue Version');
  await onScreen(page, 'downloads-update');
}
