import type { about as german } from '../de/about';

export const about: typeof german = {
  privacy: {
    title: 'What we store',
    summary: 'No names, no photos, no recordings. Only progress.',
    never: {
      title: 'Never',
      text: 'Your child’s name, photos, recordings, location or free text. The app has no access to the camera or microphone.',
    },
    device: {
      title: 'On this device',
      text: 'Each profile’s animal name, grade and settings, and which exercise was solved when and with how much help. Without an account, none of this leaves the device.',
    },
    server: {
      title: 'With an account',
      text: 'The same data is also on our server. We store your email address and password only as check values from which they cannot be read back.',
    },
    teacher: {
      title: 'In a class',
      text: 'The teacher sees the animal name and whether assignments are finished. How well it went is shown for the whole class only. Other practice stays private.',
    },
    ads: {
      title: 'No tracking',
      text: 'There is no advertising ID and no analytics service. Ads in the free version suit children, are not personalised and never appear in a task.',
    },
    control: {
      title: 'You decide',
      text: 'Under “Account” you can delete everything at any time and export your account’s data.',
    },
  },
  credits: {
    title: 'About and credits',
    version: 'Version {{version}}',
    exercises: {
      title: 'Exercises',
      text: 'Written by AI models to follow the German education standards and checked by AI models. Not officially approved teaching material.',
    },
    fonts: {
      title: 'Fonts',
      text: 'Atkinson Hyperlegible (Braille Institute of America) and Andika (SIL International), SIL Open Font License 1.1',
    },
    pictures: {
      title: 'Pictures and icons',
      text: 'Fluent Emoji (Microsoft) and Ionicons (Ionic), MIT licence',
    },
    map: {
      title: 'Map of Germany',
      text: 'MapSVG and Victor Cazanave (svg-maps), CC BY 4.0, simplified and coloured',
    },
    sounds: {
      title: 'Instruments',
      text: 'FluidR3Mono (Frank Wen, Michael Cowgill, Ethan Winer, Michael Schorsch), MIT licence',
    },
    voice: { title: 'Reading voice', text: 'SVOX Pico (SVOX AG), Apache License 2.0' },
  },
};
