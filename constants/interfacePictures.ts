/** Fluent Emoji Flat icon of each interface picture. The content build extracts these icons. */
export const INTERFACE_PICTURE_ICONS = {
  // Avatars
  fox: 'fox',
  panda: 'panda',
  hedgehog: 'hedgehog',
  whale: 'spouting-whale',
  rabbit: 'rabbit-face',
  cat: 'cat-face',
  dog: 'dog-face',
  lion: 'lion',
  frog: 'frog',
  penguin: 'penguin',
  turtle: 'turtle',
  koala: 'koala',
  otter: 'otter',
  bear: 'bear',
  tiger: 'tiger-face',
  dolphin: 'dolphin',

  // Subjects
  mathematics: 'abacus',
  german: 'open-book',
  generalStudies: 'magnifying-glass-tilted-left',
  english: 'sailboat',
  music: 'drum',
  art: 'artist-palette',
  physicalEducation: 'soccer-ball',
  religionEthics: 'handshake',

  // Difficulties
  difficulty1: 'seedling',
  difficulty2: 'herb',
  difficulty3: 'deciduous-tree',

  // Roles
  family: 'house-with-garden',
  teacher: 'school',
} as const;

export type InterfacePictureName = keyof typeof INTERFACE_PICTURE_ICONS;
