import { act, render, screen } from '@testing-library/react-native';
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

import { App } from '../App';

let services;
beforeEach(async () => {
  services = createTestServices();
  await seedProfile(services);
});

async function failAdultCheck(failCount) {
  await renderApp(services);
  await pressControl('Elternbereich');
  for (let count = 0; count < failCount; count += 1) await answerAdultCheck(1);
}

test('opens the parent area after a correct answer', async () => {
  await renderParentArea(services);
  expect(screen.getByRole('heading', { name: 'Elternbereich' })).toBeOnTheScreen();
});

test('asks a new question after a wrong answer', async () => {
  await renderApp(services);
  await pressControl('Elternbereich');
  const firstQuestion = screen.getByTestId('adult-question').props.children;
  await answerAdultCheck(1);
  expect(screen.getByTestId('adult-question')).not.toHaveTextContent(firstQuestion);
});

test('counts two wrong answers before a relaunch towards the lock', async () => {
  await failAdultCheck(2);
  screen.unmount();
  await failAdultCheck(1);
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('keeps the lock after a relaunch', async () => {
  await failAdultCheck(3);
  screen.unmount();
  await renderApp(services);
  await pressControl('Elternbereich');
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('unlocks the keypad after 60 seconds', async () => {
  await failAdultCheck(3);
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

test('asks again when the app is closed and reopened in the same process', async () => {
  render(<App services={services} />);
  await pressControl('Elternbereich');
  await passAdultCheck();
  screen.unmount();
  render(<App services={services} />);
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
