import type { onboarding as german } from '../de/onboarding';

export const onboarding: typeof german = {
  welcome: {
    title: 'Welcome!',
    description: 'Calm practice with Ulla the owl, from grade 1 to 4.',
  },
  roles: {
    family: { title: 'Family', description: 'Practise at home, no account needed' },
    teacher: { title: 'Teacher', description: 'Create classes and set assignments' },
  },
  picker: { title: 'Who is practising today?', setUp: 'Set up in parent area' },
  recovery: {
    storage: {
      title: 'Ulla cannot reach her notes right now',
      description:
        'The device storage could not be read. Nothing was deleted. Freeing some space or restarting the device often helps.',
    },
    render: {
      title: 'Oops, Ulla lost her way',
      description: 'All stars are saved.\nYou can carry on in a moment.',
    },
  },
};
