import type { ComponentType } from 'react';

import type { OutfitId } from '@/domain/outfits';

import type { OwlPartProps } from '../types';
import {
  AstronautOutfit,
  ChefOutfit,
  CrownOutfit,
  GraduateOutfit,
  PirateOutfit,
  SailorOutfit,
  WizardOutfit,
} from './costumeOutfits';
import {
  AthleteOutfit,
  ExplorerOutfit,
  FlowersOutfit,
  GlassesOutfit,
  HeadphonesOutfit,
  PainterOutfit,
  ScarfOutfit,
} from './everydayOutfits';

export const OUTFIT_COMPONENTS: Record<OutfitId, ComponentType<OwlPartProps>> = {
  scarf: ScarfOutfit,
  explorer: ExplorerOutfit,
  painter: PainterOutfit,
  headphones: HeadphonesOutfit,
  glasses: GlassesOutfit,
  flowers: FlowersOutfit,
  chef: ChefOutfit,
  sailor: SailorOutfit,
  athlete: AthleteOutfit,
  pirate: PirateOutfit,
  wizard: WizardOutfit,
  astronaut: AstronautOutfit,
  graduate: GraduateOutfit,
  crown: CrownOutfit,
};
