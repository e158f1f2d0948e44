import type { Subject } from '@/domain/subjects';

import type { PaletteName } from './colors';

/** A foreground colour and the surface on which it stays readable. */
export interface Accent {
  color: string;
  tint: string;
}

export type SubjectColors = Record<Subject, Accent>;

export const SUBJECT_COLORS: Record<PaletteName, SubjectColors> = {
  light: {
    mathematics: { color: '#2563B8', tint: '#DCEBFC' },
    german: { color: '#A94E12', tint: '#FFEBD6' },
    generalStudies: { color: '#26734A', tint: '#DDF3E1' },
    english: { color: '#0B6F85', tint: '#D7F2F6' },
    music: { color: '#6247B5', tint: '#EAE4FB' },
    art: { color: '#A23A7E', tint: '#FCE4F0' },
    physicalEducation: { color: '#566F10', tint: '#EEF6D2' },
    religionEthics: { color: '#85600A', tint: '#FFF3CF' },
  },
  dark: {
    mathematics: { color: '#94C0FA', tint: '#1D3F6B' },
    german: { color: '#F8B782', tint: '#47372F' },
    generalStudies: { color: '#85D6A3', tint: '#17423C' },
    english: { color: '#7DD3E4', tint: '#134459' },
    music: { color: '#C3B3FA', tint: '#35366B' },
    art: { color: '#F3A8D5', tint: '#483255' },
    physicalEducation: { color: '#BFD874', tint: '#304230' },
    religionEthics: { color: '#F0CE76', tint: '#423E2B' },
  },
  calmLight: {
    mathematics: { color: '#4A6283', tint: '#E2E7EE' },
    german: { color: '#7D5A42', tint: '#F1E9E1' },
    generalStudies: { color: '#496956', tint: '#E3EBE4' },
    english: { color: '#446871', tint: '#E0EAEB' },
    music: { color: '#635B85', tint: '#E8E6EE' },
    art: { color: '#7D566D', tint: '#EFE6EA' },
    physicalEducation: { color: '#5C6641', tint: '#E9ECDF' },
    religionEthics: { color: '#70613D', tint: '#F0EBDD' },
  },
  calmDark: {
    mathematics: { color: '#A6B9D3', tint: '#2E3B4D' },
    german: { color: '#CFB49E', tint: '#3D3837' },
    generalStudies: { color: '#A0BFAB', tint: '#2C3C38' },
    english: { color: '#9DBDC4', tint: '#2A3D46' },
    music: { color: '#B8B2D2', tint: '#37394C' },
    art: { color: '#CCAFC1', tint: '#3E3745' },
    physicalEducation: { color: '#B4BE98', tint: '#353D36' },
    religionEthics: { color: '#CBBE9A', tint: '#3C3C35' },
  },
};
