import { act, screen } from '@testing-library/react-native';

import { BillingError } from '@/services/billing/billing';
import { createPackDevice, FULL_PACK_ID } from '@/test/packDevice';
import {
  pressControl,
  renderParentArea,
  renderToday,
  seedProfile,
  setDeviceTime,
} from '@/test/renderApp';
import { submitChoice } from '@/test/renderPlayer';
import { createTestBilling, createTestServices, FULL_ENTITLEMENT } from '@/test/testServices';

async function renderSubscription(billing = createTestBilling()) {
  const services = createTestServices({ billing });
  await seedProfile(services);
  await renderParentArea(services);
  await pressControl(/^Abo/);
  return services;
}

test("counts the topics that the full tier adds to the child's grade", async () => {
  await renderSubscription();
  expect(screen.getByText('Klasse 2: 5 statt 4 Themen')).toBeOnTheScreen();
});

test.each([
  [new BillingError('cancelled'), /^Der Vorgang wurde abgebrochen/],
  [new BillingError('unavailable'), /^Ein Kauf ist in der App zurzeit nicht möglich/],
  [new Error('Declined'), /^Das hat gerade nicht geklappt/],
])('explains a purchase that ends with %s', async (error, message) => {
  const { billing } = await renderSubscription();
  billing.purchase.mockRejectedValue(error);
  await pressControl('Vollversion abonnieren');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('keeps the free plan after a failed purchase', async () => {
  const { billing } = await renderSubscription();
  billing.purchase.mockRejectedValue(new Error('Declined'));
  await pressControl('Vollversion abonnieren');
  await screen.findByText(/^Das hat gerade nicht geklappt/);
  expect(screen.getByRole('heading', { name: 'Kostenlos' })).toBeOnTheScreen();
});

test('explains a purchase that takes longer than 5 s', async () => {
  const { billing } = await renderSubscription();
  billing.purchase.mockReturnValue(new Promise(() => {}));
  await pressControl('Vollversion abonnieren');
  await act(async () => jest.advanceTimersByTime(5_000));
  expect(await screen.findByText(/^Das dauert etwas länger/)).toBeOnTheScreen();
});

describe('a plan with an expiry', () => {
  const expiresAt = '2027-01-11T10:01:00.000Z';
  let services;
  beforeEach(async () => {
    services = await renderSubscription(createTestBilling({ tier: 'full', expiresAt }));
  });

  test('shows until when it is valid', () => {
    expect(screen.getByText('Gültig bis 11. Januar 2027')).toBeOnTheScreen();
  });

  test('shows when it has expired', async () => {
    await setDeviceTime(services, expiresAt);
    expect(
      screen.getByText(/^Die Vollversion ist am 11. Januar 2027 abgelaufen/),
    ).toBeOnTheScreen();
  });

  test('shows as expired on the home screen', async () => {
    await setDeviceTime(services, expiresAt);
    await pressControl('Zurück');
    expect(screen.getByText('Kostenlos · Vollversion abgelaufen')).toBeOnTheScreen();
  });
});

describe('when the plan expires during a set of a full topic', () => {
  beforeEach(async () => {
    const { services, stores } = await createPackDevice([FULL_PACK_ID]);
    await stores.entitlement.purchasePlan();
    await stores.downloads.downloadPack(FULL_PACK_ID);
    await renderToday({}, services);
    await pressControl('Fächer', 'tab');
    await pressControl(/Zahlenberge/);
    await pressControl(/^Die Uhr/);
    await setDeviceTime(services, FULL_ENTITLEMENT.expiresAt);
  });

  test('the set continues', async () => {
    await submitChoice('12');
    expect(screen.getByTestId(/^solution-/)).toBeOnTheScreen();
  });

  test('the topic locks', async () => {
    await pressControl('Übung schließen');
    expect(await screen.findByRole('button', { name: 'Die Uhr, Elternbereich' })).toBeOnTheScreen();
  });
});

describe('on the free tier', () => {
  test('opening a set requests an ad', async () => {
    const { adSlot } = await renderToday();
    await pressControl(/Plus bis 100/);
    expect(adSlot.requestInterstitial).toHaveBeenCalledTimes(1);
  });

  test('closing an unfinished set shows no ad', async () => {
    const { adSlot } = await renderToday();
    await pressControl(/Plus bis 100/);
    await submitChoice('12');
    await pressControl('Übung schließen');
    expect(adSlot.show).not.toHaveBeenCalled();
  });
});
