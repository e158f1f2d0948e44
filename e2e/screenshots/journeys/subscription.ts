import { openParentArea, pressControl, setUpFirstProfile } from '../../support/family';
import { setDevSwitches, waitForText } from './steps';

async function openSubscription(page, switches) {
  await setDevSwitches(page, switches);
  await openParentArea(page);
  await pressControl(page, /^Abo/);
}

export async function visitSubscriptionScreens(page, onScreen) {
  await setUpFirstProfile(page);
  await openSubscription(page, { purchaseMode: 'success' });
  await onScreen(page, 'subscription-free');
  await page.context().setOffline(true);
  await waitForText(page, 'Ihr Tarif gilt auch ohne Internet.');
  await onScreen(page, 'subscription-offline');
  await page.context().setOffline(false);
  await pressControl(page, 'Vollversion abonnieren');
  await waitForText(page, 'Die Vollversion ist aktiv');
  await onScreen(page, 'subscription-full');
}

export async function visitExpiredSubscription(page, onScreen) {
  const entitlement = { tier: 'full', expiresAt: new Date().toISOString() };
  await setUpFirstProfile(page);
  await openSubscription(page, { entitlement, purchaseMode: 'failure' });
  await waitForText(page, /ist am .* abgelaufen/);
  await onScreen(page, 'subscription-expired');
  await pressControl(page, 'Vollversion abonnieren');
  await waitForText(page, 'Das hat gerade nicht geklappt');
  await onScreen(page, 'subscription-error');

  await openSubscription(page, { purchaseMode: 'delay' });
  await pressControl(page, 'Vollversion abonnieren');
  await onScreen(page, 'subscription-loading');
}
