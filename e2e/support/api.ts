import { nanoid } from 'nanoid';

import { uploadAttempts } from '@/api/attemptsApi';
import { register } from '@/api/authApi';
import { createClass } from '@/api/classesApi';
import { createHttpClient, createRequestSender } from '@/api/client';
import { saveProfile } from '@/api/familyApi';
import { joinClass } from '@/api/membershipsApi';
import { createProfileSettings, createSetAttempts } from '@/test/factories';

import { createEmail, PASSWORD } from './auth';

export function createApiSender(apiUrl, token = null) {
  return createRequestSender(createHttpClient(apiUrl), token);
}

export async function registerByApi(apiUrl, role) {
  const credentials = { email: createEmail(), password: PASSWORD, role };
  const { token, account } = await register(createApiSender(apiUrl), credentials);
  return { credentials, account, sendRequest: createApiSender(apiUrl, token) };
}

/** Adds "Flinker Fuchs" in grade 2. */
export function addProfile(parent, profileId = nanoid()) {
  return saveProfile(parent, profileId, {
    ...createProfileSettings(),
    outfitId: 'scarf',
    createdAt: new Date().toISOString(),
  });
}

export async function createFamily(apiUrl) {
  const { sendRequest: parent, credentials } = await registerByApi(apiUrl, 'parent');
  return { parent, email: credentials.email, profileId: (await addProfile(parent)).id };
}

export async function createClassWithMember(apiUrl) {
  const family = await createFamily(apiUrl);
  const { sendRequest: teacher } = await registerByApi(apiUrl, 'teacher');
  const schoolClass = await createClass(teacher, { name: '2b', grade: 2 });
  const membership = await joinClass(family.parent, {
    profileId: family.profileId,
    inviteCode: schoolClass.inviteCode,
  });
  return { ...family, teacher, schoolClass, membership };
}

export async function uploadSet(parent, fields) {
  const attempts = createSetAttempts({ setId: nanoid(), ...fields }).map((attempt) => ({
    ...attempt,
    id: nanoid(),
  }));
  await uploadAttempts(parent, { attempts });
  return attempts;
}
