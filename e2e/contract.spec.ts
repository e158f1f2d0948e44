import { createHash } from 'node:crypto';

import { expect, test } from '@playwright/test';
import { nanoid } from 'nanoid';

import { changePassword, deleteAccount, exportAccount } from '@/api/accountApi';
import { closeAssignment, createAssignment, listFamilyAssignments } from '@/api/assignmentsApi';
import { listAttempts, uploadAttempts } from '@/api/attemptsApi';
import { login, logout, requestResetCode, resetPassword } from '@/api/authApi';
import { getClassProgress, renewInviteCode } from '@/api/classesApi';
import { deleteProfile, getFamily } from '@/api/familyApi';
import { joinClass, listMemberships, removeMembership } from '@/api/membershipsApi';
import { addDays, formatLocalDate } from '@/domain/dates';
import { createAttempt, TOPIC_ID } from '@/test/factories';

import { API_URL, FAKE_API_URL } from './support/addresses';
import {
  addProfile,
  createApiSender,
  createClassWithMember,
  createFamily,
  registerByApi,
  uploadSet,
} from './support/api';

const DUE_DATE = addDays(formatLocalDate(new Date()), 7);

async function expectErrorCode(request, code) {
  await expect(request).rejects.toMatchObject({ code });
}

for (const [serverName, apiUrl] of [
  ['real server', API_URL],
  ['fake server', FAKE_API_URL],
]) {
  const anonymous = createApiSender(apiUrl);

  test.describe(`the ${serverName}`, () => {
    test('signs in whatever the case of the address', async () => {
      const { credentials, account } = await registerByApi(apiUrl, 'parent');
      const session = await login(anonymous, {
        ...credentials,
        email: credentials.email.toUpperCase(),
      });
      expect(session.account).toEqual(account);
    });

    test('rejects a wrong password', async () => {
      const { credentials } = await registerByApi(apiUrl, 'parent');
      await expectErrorCode(
        login(anonymous, { ...credentials, password: 'another-password' }),
        'invalid_credentials',
      );
    });

    test('resets a password with the mailed code', async () => {
      const {
        credentials: { email, role },
        account,
      } = await registerByApi(apiUrl, 'teacher');
      await requestResetCode(anonymous, { email, role, language: 'de' });
      const { messages } = await anonymous({ url: '/dev/outbox', params: { email } });
      const session = await resetPassword(anonymous, {
        email,
        role,
        code: messages[0].code,
        newPassword: 'another-password',
      });
      expect(session.account).toEqual(account);
    });

    test('revokes the token on sign-out', async () => {
      const { parent } = await createFamily(apiUrl);
      await logout(parent);
      await expectErrorCode(getFamily(parent), 'unauthorized');
    });

    test('revokes the token on a password change', async () => {
      const { sendRequest, credentials } = await registerByApi(apiUrl, 'parent');
      await changePassword(sendRequest, {
        currentPassword: credentials.password,
        newPassword: 'another-password',
      });
      await expectErrorCode(getFamily(sendRequest), 'unauthorized');
    });

    test('reports a deleted account', async () => {
      const { parent } = await createFamily(apiUrl);
      await deleteAccount(parent);
      await expectErrorCode(getFamily(parent), 'account_deleted');
    });

    test("refuses the other role's routes", async () => {
      const { sendRequest } = await registerByApi(apiUrl, 'teacher');
      await expectErrorCode(getFamily(sendRequest), 'forbidden');
    });

    test('refuses a fifth profile', async () => {
      const { parent } = await createFamily(apiUrl);
      for (let count = 1; count < 4; count += 1) await addProfile(parent);
      await expectErrorCode(addProfile(parent), 'profile_limit_reached');
    });

    test('refuses a profile whose deletion arrived first', async () => {
      const { parent } = await createFamily(apiUrl);
      const profileId = nanoid();
      await deleteProfile(parent, profileId);
      await expectErrorCode(addProfile(parent, profileId), 'profile_deleted');
    });

    test('stores a repeated batch once', async () => {
      const { parent, profileId } = await createFamily(apiUrl);
      const attempts = await uploadSet(parent, { profileId });
      await uploadAttempts(parent, { attempts });
      expect((await exportAccount(parent)).attempts).toEqual(attempts);
    });

    test('continues a download after its cursor', async () => {
      const { parent, profileId } = await createFamily(apiUrl);
      await uploadSet(parent, { profileId });
      const { nextCursor } = await listAttempts(parent, profileId, 0);
      const attempts = await uploadSet(parent, { profileId });
      expect(await listAttempts(parent, profileId, nextCursor)).toMatchObject({
        attempts,
        hasMore: false,
      });
    });

    test('accepts a batch apart from the attempt of an unknown profile', async () => {
      const { parent, profileId } = await createFamily(apiUrl);
      const attempts = [nanoid(), profileId].map((ownerId) =>
        createAttempt({ id: nanoid(), profileId: ownerId }),
      );
      expect(await uploadAttempts(parent, { attempts })).toMatchObject({
        acceptedIds: [attempts[1].id],
        rejected: [{ index: 0, code: 'profile_not_found' }],
      });
    });

    test('keeps one membership for a repeated join', async () => {
      const { parent, profileId, schoolClass, membership } = await createClassWithMember(apiUrl);
      await joinClass(parent, { profileId, inviteCode: schoolClass.inviteCode.toLowerCase() });
      expect(await listMemberships(parent)).toEqual({ memberships: [membership] });
    });

    test('numbers a repeated pseudonym', async () => {
      const { parent, schoolClass } = await createClassWithMember(apiUrl);
      const sibling = await addProfile(parent);
      expect(
        await joinClass(parent, { profileId: sibling.id, inviteCode: schoolClass.inviteCode }),
      ).toMatchObject({ pseudonymNumber: 2 });
    });

    test('rejects a replaced invitation code', async () => {
      const { teacher, parent, profileId, schoolClass } = await createClassWithMember(apiUrl);
      await renewInviteCode(teacher, schoolClass.id);
      await expectErrorCode(
        joinClass(parent, { profileId, inviteCode: schoolClass.inviteCode }),
        'code_not_found',
      );
    });

    test('drops an unlinked child from the member count', async () => {
      const { teacher, parent, schoolClass, membership } = await createClassWithMember(apiUrl);
      await removeMembership(parent, membership.id);
      expect(await getClassProgress(teacher, schoolClass.id)).toMatchObject({ memberCount: 0 });
    });

    test.describe('with an assignment', () => {
      async function createAssignedClass() {
        const fixture = await createClassWithMember(apiUrl);
        const request = {
          classId: fixture.schoolClass.id,
          topicId: TOPIC_ID,
          difficulty: 1,
          dueDate: DUE_DATE,
        };
        return { ...fixture, assignment: await createAssignment(fixture.teacher, request) };
      }

      test('sets it due at the end of its day in Berlin', async () => {
        const { parent } = await createAssignedClass();
        const [{ dueAt }] = (await listFamilyAssignments(parent)).assignments;
        expect(new Date(dueAt).toLocaleString('sv', { timeZone: 'Europe/Berlin' })).toBe(
          `${DUE_DATE} 23:59:59`,
        );
      });

      test('completes it with a finished set', async () => {
        const { teacher, parent, profileId, schoolClass, assignment } = await createAssignedClass();
        await uploadSet(parent, { profileId, assignmentId: assignment.id });
        expect(await getClassProgress(teacher, schoolClass.id)).toMatchObject({
          assignments: [{ completionPercent: 100 }],
          topics: [{ completionPercent: 100 }],
        });
      });

      test('hides it from the family once it is closed', async () => {
        const { teacher, parent, assignment } = await createAssignedClass();
        await closeAssignment(teacher, assignment.id);
        expect(await listFamilyAssignments(parent)).toEqual({ assignments: [] });
      });
    });

    test.describe('for a listed pack', () => {
      async function downloadPack(packId, responseType = 'arraybuffer') {
        const { packs } = await anonymous({ url: '/packs' });
        const { version, sha256 } = packs.find(({ id }) => id === packId);
        return {
          sha256,
          bytes: await anonymous({
            url: `/packs/${packId}/file`,
            params: { version },
            responseType,
          }),
        };
      }

      test('serves a file that matches its checksum', async () => {
        const { sha256, bytes } = await downloadPack('german-2-free');
        expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256);
      });

      test('refuses the full tier without an entitlement', async () => {
        await expectErrorCode(downloadPack('german-2-full', 'json'), 'entitlement_required');
      });
    });
  });
}
