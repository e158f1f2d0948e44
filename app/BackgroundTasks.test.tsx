import { act, screen } from '@testing-library/react-native';

import { pressControl, renderToday, setAppState, setDeviceTime } from '@/test/renderApp';
import { createTestBilling, createTestServices, FULL_ENTITLEMENT } from '@/test/testServices';

async function renderMathematicsWorld(services = createTestServices()) {
  await renderToday({}, services);
  await pressControl('Fächer', 'tab');
  await pressControl(/Zahlenberge/);
  return services;
}

const getUnlockedTopic = () => screen.getByRole('button', { name: 'Die Uhr, Erst herunterladen' });

test('unlocks a full topic on return to the foreground after the tier was granted', async () => {
  const { billing } = await renderMathematicsWorld();
  await setAppState('background');
  billing.getPlan.mockResolvedValue(FULL_ENTITLEMENT);

  await setAppState('active');

  expect(getUnlockedTopic()).toBeOnTheScreen();
});

test('unlocks a full topic on reconnect after the tier was granted', async () => {
  const { billing, connectivity } = await renderMathematicsWorld();
  await act(async () => connectivity.setState({ isOnline: false }));
  billing.getPlan.mockResolvedValue(FULL_ENTITLEMENT);

  await act(async () => connectivity.setState({ isOnline: true }));

  expect(getUnlockedTopic()).toBeOnTheScreen();
});

test('unlocks a full topic again when a clock that was past the expiry is corrected', async () => {
  const billing = createTestBilling(FULL_ENTITLEMENT);
  const services = await renderMathematicsWorld(createTestServices({ billing }));
  await setDeviceTime(services, '2037-01-11T10:00:00Z');
  await screen.findByRole('button', { name: 'Die Uhr, Elternbereich' });

  await setDeviceTime(services, '2027-01-11T10:00:00Z');

  expect(getUnlockedTopic()).toBeOnTheScreen();
});
