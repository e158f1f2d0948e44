import { createProfileSettings } from '@/test/factories';
import { createTeacherDevice } from '@/test/teacherDevice';
import { startStores } from '@/test/testServices';

import { deleteTeacherAccount, signOutTeacher } from './teacherSignOut';

test('signing out removes the token although the server is unreachable', async () => {
  const { services } = await createTeacherDevice();

  await signOutTeacher(await startStores(services));

  expect([...services.tokenStorage.values.keys()]).toEqual([]);
});

test('signing out deletes the shared exports', async () => {
  const { services } = await createTeacherDevice();

  await signOutTeacher(await startStores(services));

  expect(services.sharing.deleteSharedFiles).toHaveBeenCalled();
});

test('deleting the account keeps the session and profiles of the family', async () => {
  const { services } = await createTeacherDevice({ responses: { 'DELETE /account': {} } });
  const stores = await startStores(services);
  await stores.profiles.addProfile(createProfileSettings());
  await stores.familySession.saveSession({
    token: 'family-token',
    account: { id: 'parent-1', familyId: 'family-1' },
  });

  await deleteTeacherAccount(stores);

  expect([...services.tokenStorage.values.keys()]).toEqual(['token.parent']);
  expect(stores.profiles.getState().profiles).toHaveLength(1);
});

test('a failed deletion keeps the session', async () => {
  const { services } = await createTeacherDevice();
  const stores = await startStores(services);

  await expect(deleteTeacherAccount(stores)).rejects.toMatchObject({ code: 'network_error' });

  expect(stores.teacherSession.getState().status).toBe('active');
});
