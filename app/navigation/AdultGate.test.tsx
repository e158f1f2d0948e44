import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  answerAdultCheck,
  passAdultCheck,
  pressControl,
  renderApp,
  renderParentArea,
  seedProfile,
  setAppState,
  setDeviceTime,
} from '@/test/renderApp';
import { createTestServices } from '@/test/testServices';

jest.useFakeTimers();

let services;
beforeEach(async () => {
  services = createTestServices();
  await seedProfile(services);
});

async function failThreeTimes() {
  await renderApp(services);
  await pressControl('Elternbereich');
  for (let count = 0; count < 3; count += 1) await answerAdultCheck(1);
}

test('opens the parent area after a correct answer', async () => {
  await renderParentArea(services);
  expect(screen.getByRole('heading', { name: 'Elternbereich' })).toBeOnTheScreen();
});

test('keeps the lock after a relaunch', async () => {
  await failThreeTimes();
  screen.unmount();
  await renderApp(services);
  await pressControl('Elternbereich');
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('unlocks the keypad after 60 seconds', async () => {
  await failThreeTimes();
  await setDeviceTime(services, '2027-01-11T10:01:00Z');
  expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
});

test('returns an open parent screen to the check after 10 minutes', async () => {
  await renderParentArea(services);
  await setDeviceTime(services, '2027-01-11T10:10:00Z');
  expect(screen.getByTestId('adult-question')).toBeOnTheScreen();
});

test('asks again at a padlock after a child profile was opened', async () => {
  await renderParentArea(services);
  await pressControl('Zurück');
  await pressControl(/Flinker Fuchs/);
  await pressControl('Fächer', 'tab');
  await pressControl(/Zahlenberge/);
  await pressControl(/Die Uhr/);
  expect(screen.getByTestId('adult-question')).toBeOnTheScreen();
});

test('shows no parent screen after repeated back presses from a child profile', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderParentArea(services);
  await pressControl('Zurück');
  await pressControl(/Flinker Fuchs/);
  for (let count = 0; count < 3; count += 1)
    await act(async () => addBackListener.mock.lastCall[1]());
  await pressControl('Elternbereich');
  expect(screen.getByTestId('adult-question')).toBeOnTheScreen();
});

test('asks again at once after 10 minutes in the background', async () => {
  await renderParentArea(services);
  await setAppState('background');
  services.clock.now = new Date('2027-01-11T10:10:00Z');
  await setAppState('active');
  expect(screen.getByTestId('adult-question')).toBeOnTheScreen();
});

test('asks again after a relaunch', async () => {
  await renderParentArea(services);
  screen.unmount();
  await renderApp(services);
  await pressControl('Elternbereich');
  expect(screen.getByTestId('adult-question')).toBeOnTheScreen();
});

test('lets a parent in when the storage is full', async () => {
  await renderApp(services);
  services.keyValueStorage.setItem = () => Promise.reject(new Error('disk full'));
  await pressControl('Elternbereich');
  await passAdultCheck();
  expect(screen.getByRole('heading', { name: 'Elternbereich' })).toBeOnTheScreen();
});
