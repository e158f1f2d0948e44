import type { ComponentType } from 'react';

import type { ColoredPlacement } from '@/components/pictures/shapes';
import type { Subject } from '@/domain/subjects';
import type { IllustrationColorName } from '@/theme/illustrationColors';

import { ArtLandscape } from './landscapes/ArtLandscape';
import { EnglishLandscape, Sailboat } from './landscapes/EnglishLandscape';
import { GeneralStudiesLandscape, Reeds } from './landscapes/GeneralStudiesLandscape';
import { GermanLandscape } from './landscapes/GermanLandscape';
import { MathematicsLandscape, Mountain } from './landscapes/MathematicsLandscape';
import { BeamedNotes, MusicLandscape } from './landscapes/MusicLandscape';
import { Cone, PhysicalEducationLandscape } from './landscapes/PhysicalEducationLandscape';
import { House, ReligionEthicsLandscape } from './landscapes/ReligionEthicsLandscape';
import { Flower, LeafTree } from './scenery/plants';

interface World {
  /** Drawn for a `viewBox` of 320 by 200 units. */
  Landscape: ComponentType;
  /** Gradient from the top of the sky to the horizon. */
  skyColors: [IllustrationColorName, IllustrationColorName];
  horizonColor: IllustrationColorName;
  /** The shape that identifies the world in `WorldHorizon`. */
  Motif: ComponentType<ColoredPlacement>;
  /** Scales `Motif` to a height of about 36 units. */
  motifScale: number;
}

export const WORLDS: Record<Subject, World> = {
  mathematics: {
    Landscape: MathematicsLandscape,
    skyColors: ['blue100', 'blue50'],
    horizonColor: 'blue300',
    Motif: Mountain,
    motifScale: 0.32,
  },
  german: {
    Landscape: GermanLandscape,
    skyColors: ['orange50', 'yellow50'],
    horizonColor: 'orange300',
    Motif: LeafTree,
    motifScale: 0.46,
  },
  generalStudies: {
    Landscape: GeneralStudiesLandscape,
    skyColors: ['cyan100', 'green50'],
    horizonColor: 'green400',
    Motif: Reeds,
    motifScale: 0.55,
  },
  english: {
    Landscape: EnglishLandscape,
    skyColors: ['cyan100', 'cyan50'],
    horizonColor: 'cyan400',
    Motif: Sailboat,
    motifScale: 0.32,
  },
  music: {
    Landscape: MusicLandscape,
    skyColors: ['violet50', 'pink50'],
    horizonColor: 'violet300',
    Motif: BeamedNotes,
    motifScale: 0.7,
  },
  art: {
    Landscape: ArtLandscape,
    skyColors: ['pink50', 'orange50'],
    horizonColor: 'pink300',
    Motif: Flower,
    motifScale: 0.72,
  },
  physicalEducation: {
    Landscape: PhysicalEducationLandscape,
    skyColors: ['cyan50', 'lime50'],
    horizonColor: 'lime300',
    Motif: Cone,
    motifScale: 0.8,
  },
  religionEthics: {
    Landscape: ReligionEthicsLandscape,
    skyColors: ['yellow50', 'orange50'],
    horizonColor: 'sand400',
    Motif: House,
    motifScale: 0.56,
  },
};
