import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/app/App';

import { createProfileSettings } from './factories';
import { solveAdultQuestion } from './solveAdultQuestion';
import { createTestServices, startStores } from './testServices';

/** Starts a new process on the device of `services`. Call it again to simulate a relaunch. */
export async function renderApp(services = createTestServices()) {
  render(<App services={{ ...services }} />);
  await act(async () => {});
  return services;
}

/** Stores a profile and its `attempts` on the device of `services`, before the app starts. */
export async function seedProfile(services, { attempts = [], ...settings } = {}) {
  const { profiles } = await startStores(services);
  const profile = await profiles.addProfile(createProfileSettings(settings));
  const ownAttempts = attempts.map((attempt) => ({ ...attempt, profileId: profile.id }));
  await profiles.getPracticeStore(profile.id).mergeAttempts(ownAttempts);
  return profile;
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function answerAdultCheck(answer) {
  for (const digit of String(answer)) await pressControl(digit);
  await pressControl('Bestätigen');
}

export async function passAdultCheck() {
  const question = await screen.findByTestId('adult-question');
  await answerAdultCheck(solveAdultQuestion(question.props.children));
}

/** Starts the app with one profile, "Flinker Fuchs", and opens its Today screen. */
export async function renderToday(profileOptions = {}, services = createTestServices()) {
  await seedProfile(services, profileOptions);
  await renderApp(services);
  await pressControl(/Flinker Fuchs/);
  return services;
}

/** `services` must already hold a profile or the family role. */
export async function renderParentArea(services) {
  await renderApp(services);
  await pressControl('Elternbereich');
  await passAdultCheck();
}

/** Moves the device's clock and lets the screens notice. Needs Jest's fake timers. */
export async function setDeviceTime(services, time) {
  services.clock.now = new Date(time);
  await act(async () => jest.advanceTimersByTime(1000));
}

/** Moves the app to the background or the foreground without running a timer. */
export async function setAppState(state) {
  AppState.currentState = state;
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(state)));
}
