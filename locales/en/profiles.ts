import type { profiles as german } from '../de/profiles';

export const profiles: typeof german = {
  parentArea: 'Parent area',
  title: 'Profiles',
  profileCount: '{{current}} of {{max}} profiles',
  add: 'Add profile',
  limit: 'Maximum of {{max}} profiles',
  empty: {
    title: 'No profile yet',
    description: 'Each child gets an animal, a daily plan and their own stars.',
  },
  siblings: {
    title: 'Room for siblings',
    text: 'Up to {{max}} children get their own daily plan and stars, even without a subscription.',
  },
  new: 'New profile',
  signIn: 'I already have an account',
  edit: 'Edit profile',
  saved: 'Profile saved',
  pseudonym: {
    hint: 'No real name needed',
    next: 'Another name',
    animal: 'Animal',
    taken: 'This name is taken. Please choose another.',
  },
  grade: 'Grade',
  defaultDifficulty: 'Default difficulty',
  readAloud: { title: 'Read aloud', description: 'Ulla reads out tasks, hints and solutions.' },
  calmMode: { title: 'Calm mode', description: 'Soft colours, no animation, no music.' },
  delete: {
    action: 'Delete profile',
    title: 'Delete “{{name}}”?',
    message:
      'This profile’s stars and progress are deleted for good. With an account, that includes your other devices.',
    done: 'Profile deleted',
  },
};
