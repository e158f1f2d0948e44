import { randomInt } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { type AccountRecord, createId, type Database, getTimestamp } from '../database';
import { type Handlers, throwApiError } from '../handler';
import {
  describeClassDetail,
  describeFamily,
  findResult,
  listOwnAssignments,
  listOwnClasses,
  listOwnMemberships,
  listOwnProfiles,
} from '../queries';

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function findAccount(
  database: Database,
  { email, role }: { email: string; role: Schemas['Role'] },
): AccountRecord | undefined {
  return database.accounts.find(
    (record) => record.email === normalizeEmail(email) && record.account.role === role,
  );
}

function createSession(database: Database, record: AccountRecord): Schemas['Session'] {
  const token = createId();
  database.accountsByToken.set(token, record);
  return { token, account: record.account };
}

function replacePassword(
  database: Database,
  record: AccountRecord,
  password: string,
): Schemas['Session'] {
  Object.assign(record, { password, resetCode: null });
  for (const [token, owner] of database.accountsByToken) {
    if (owner === record) database.accountsByToken.delete(token);
  }
  return createSession(database, record);
}

export const accountHandlers = {
  register({ database }, { body }) {
    if (findAccount(database, body)) throwApiError(409, 'email_taken');
    const familyId = body.role === 'parent' ? createId() : null;
    const record = {
      account: { id: createId(), role: body.role, familyId, createdAt: getTimestamp() },
      email: normalizeEmail(body.email),
      password: body.password,
      resetCode: null,
    };
    database.accounts.push(record);
    return createSession(database, record);
  },
  login({ database }, { body }) {
    const record = findAccount(database, body);
    if (record?.password !== body.password) throwApiError(401, 'invalid_credentials');
    return createSession(database, record);
  },
  logout({ database, token }) {
    database.accountsByToken.delete(token);
  },
  requestResetCode({ database }, { body }) {
    const record = findAccount(database, body);
    if (record) record.resetCode = String(randomInt(10_000_000, 100_000_000));
  },
  resetPassword({ database }, { body }) {
    const record = findAccount(database, body);
    if (record?.resetCode !== body.code) throwApiError(400, 'invalid_reset_code');
    return replacePassword(database, record, body.newPassword);
  },
  changePassword({ database, getCaller }, { body }) {
    if (getCaller().password !== body.currentPassword) throwApiError(403, 'wrong_password');
    return replacePassword(database, getCaller(), body.newPassword);
  },
  getAccount: ({ getCaller }) => getCaller().account,
  deleteAccount(context) {
    const { database } = context;
    const caller = context.getCaller();
    for (const { profile } of listOwnProfiles(context)) database.profiles.delete(profile.id);
    database.classes = database.classes.filter(({ teacherId }) => teacherId !== caller.account.id);
    database.accounts = database.accounts.filter((record) => record !== caller);
  },
  exportAccount(context) {
    const { database } = context;
    const { account } = context.getCaller();
    return {
      exportedAt: getTimestamp(),
      account,
      classes: listOwnClasses(context).map((schoolClass) =>
        describeClassDetail(database, schoolClass),
      ),
      family: account.familyId ? describeFamily(context) : null,
      memberships: listOwnMemberships(context),
      assignmentResults: listOwnAssignments(context).flatMap(
        ({ id, profileId }) => findResult(database, id, profileId) ?? [],
      ),
      attempts: listOwnProfiles(context).flatMap(({ attempts }) => [...attempts.values()]),
    };
  },
} satisfies Partial<Handlers>;
