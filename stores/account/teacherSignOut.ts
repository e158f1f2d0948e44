import { deleteAccount } from '@/api/accountApi';
import { logout } from '@/api/authApi';
import { ignoreErrorCodes } from '@/api/client';

import type { Stores } from '../stores';

export async function signOutTeacher({ teacherSession }: Stores): Promise<void> {
  // A token that cannot be revoked now expires on the server.
  await logout(teacherSession.sendRequest).catch(() => undefined);
  await teacherSession.clearSession();
}

/** Leaves the family's session and profiles on the device untouched. */
export async function deleteTeacherAccount({ teacherSession }: Stores): Promise<void> {
  await ignoreErrorCodes(deleteAccount(teacherSession.sendRequest), 'account_deleted');
  await teacherSession.clearSession();
}
