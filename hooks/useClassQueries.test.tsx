import { act, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/test/renderApp';
import { createClassResponses, createTeacherDevice } from '@/test/teacherDevice';

/** Opens the class `class-1`, delivers `event` and returns the paths that the app then requests. */
async function listRefetchedPaths(event) {
  const { services } = await createTeacherDevice({ responses: createClassResponses() });
  const subscribe = jest.spyOn(services, 'subscribeToChanges');
  await renderApp(services);
  await pressControl(/^Igelklasse/);
  await screen.findByText('K7M4XP');
  const request = jest.spyOn(services.http, 'request');
  const [, onChange] = subscribe.mock.lastCall;

  await act(() => onChange({ name: 'class:changed', ...event }));

  return request.mock.calls.map(([{ url }]) => url);
}

test('a new result refetches only its class', async () => {
  expect(await listRefetchedPaths({ classId: 'class-1', cause: 'result' })).toEqual([
    '/classes/class-1/progress',
  ]);
});

test('a new result in a class that is not open refetches nothing', async () => {
  expect(await listRefetchedPaths({ classId: 'class-2', cause: 'result' })).toEqual([]);
});

test('an edit also refetches the class list', async () => {
  expect(await listRefetchedPaths({ classId: 'class-1', cause: 'edit' })).toEqual([
    '/classes',
    '/classes/class-1/progress',
  ]);
});
