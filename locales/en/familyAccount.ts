import type { familyAccount as german } from '../de/familyAccount';

export const familyAccount: typeof german = {
  title: 'Account',
  session: {
    signedOut: 'Sign-in, language and data',
    active: 'Signed in · {{syncStatus}}',
    expired: 'Please sign in again',
    deleted: 'The account was deleted',
  },
  sync: {
    offline: 'No connection',
    syncing: 'Syncing',
    failed: 'Sync interrupted',
    queued: 'Waiting to sync',
    profileLimit: 'One profile is not synced',
    synced: 'Everything synced',
    start: 'Sync now',
    profileLimitDetail:
      'The account already has 4 profiles. Delete one so that the new one can sync.',
    queuedCount_zero: 'No pending changes',
    queuedCount_one: '{{count}} change not synced yet',
    queuedCount_other: '{{count}} changes not synced yet',
  },
  notice: {
    expired: {
      message:
        'Your session has expired. Progress stays on this device and syncs once you sign in.',
      action: 'Sign in again',
    },
    deleted: {
      message:
        'Your account was deleted on another device. This one still holds a copy of the profiles.',
      action: 'Remove copy',
    },
  },
  signIn: {
    title: 'An account is optional',
    description:
      'With an account, your children can practise on several devices and join a school class.',
    action: 'Sign in or register',
    done: 'You are signed in',
  },
  otherAccount: {
    title: 'Profiles of another account',
    message:
      'The profiles on this device belong to another account. Sign in to that one, or sign it out under “Account” first.',
  },
  profileLimit: {
    title: 'Maximum of 4 profiles',
    message_one:
      'Device and account together have one profile too many. Choose which to delete, with its progress.',
    message_other:
      'Device and account together have {{count}} profiles too many. Choose which to delete, with their progress.',
    onDevice: 'only on this device',
    inAccount: 'in the account',
    confirm: 'Delete and sign in',
    cancel: 'Cancel sign-in',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Progress is saved to the account. The profiles are then removed from this device until you sign in again.',
    confirm: 'Sign out now',
  },
  discardQueue: {
    title: 'Not everything is synced',
    message: 'The latest changes could not be uploaded. If you sign out now, they will be lost.',
    confirm: 'Discard and sign out',
  },
  removeCopy: {
    action: 'Remove copy',
    title: 'Remove the copy?',
    message:
      'The deleted account’s profiles, with their stars and progress, are removed from this device for good.',
    confirm: 'Remove for good',
  },
  teacherMode: { title: 'Switch to teacher mode', description: 'With its own sign-in' },
  delete: {
    withAccount:
      'Your account and all profiles, stars, results and class links are deleted for good, on the server and on this device.',
    withoutAccount: 'All profiles, stars and results are deleted from this device for good.',
  },
};
