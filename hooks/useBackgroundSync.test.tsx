import { act } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { createTestServices, startStores } from '@/test/testServices';

const EMPTY_FAMILY = { profiles: [], deletedProfileIds: [], memberships: [], assignments: [] };

test('runs a full sync after 15 minutes without an event', async () => {
  const services = createTestServices();
  const request = jest.spyOn(services.http, 'request').mockResolvedValue({ data: EMPTY_FAMILY });
  const { familySession } = await startStores(services);
  await familySession.saveSession({
    token: 'token',
    account: { id: 'parent-1', familyId: 'family-1' },
  });
  await renderApp(services);
  request.mockClear();

  await act(async () => jest.advanceTimersByTime(15 * 60_000));

  expect(request.mock.calls.map(([{ url }]) => url)).toEqual([
    '/family',
    '/memberships',
    '/assignments',
  ]);
});
