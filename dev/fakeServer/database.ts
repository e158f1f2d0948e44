import { randomBytes } from 'node:crypto';

import type { Schemas } from '@/api/types';

export interface AccountRecord {
  account: Schemas['Account'];
  email: string;
  password: string;
  resetCode: string | null;
}

export interface ClassRecord {
  teacherId: string;
  fields: Omit<Schemas['SchoolClass'], 'memberCount' | 'openAssignmentCount'>;
  memberships: Pick<
    Schemas['Membership'],
    'id' | 'profileId' | 'pseudonymNumber' | 'state' | 'joinedAt'
  >[];
  assignments: Schemas['Assignment'][];
}

export interface ProfileRecord {
  profile: Schemas['Profile'];
  /** In upload order. */
  attempts: Map<string, Schemas['Attempt']>;
}

export interface Database {
  accounts: AccountRecord[];
  /** A deleted account's tokens stay, so that they can answer `account_deleted`. */
  accountsByToken: Map<string, AccountRecord>;
  profiles: Map<string, ProfileRecord>;
  familyIdsByDeletedProfileId: Map<string, string>;
  classes: ClassRecord[];
}

export function createDatabase(): Database {
  return {
    accounts: [],
    accountsByToken: new Map(),
    profiles: new Map(),
    familyIdsByDeletedProfileId: new Map(),
    classes: [],
  };
}

export function createId(): string {
  return randomBytes(16).toString('base64url').slice(0, 21);
}

export function getTimestamp(): string {
  return new Date().toISOString();
}
