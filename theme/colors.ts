export interface Colors {
  primary: string;
  /** Text on `primaryTint`. Lighter than `primary` in the dark palettes. */
  primaryDark: string;
  primaryTint: string;
  /** Text and icons on a `primary`, `danger`, `success` or subject colour fill. */
  onPrimary: string;
  background: string;
  card: string;
  /** Tracks, disabled controls and neutral badges. */
  surfaceMuted: string;
  border: string;
  /** Outlines that identify a control, with a contrast of at least 3:1. */
  borderStrong: string;
  text: string;
  textSecondary: string;
  star: string;
  helpSurface: string;
  helpLabel: string;
  success: string;
  successTint: string;
  /** Adults' form errors and destructive actions only. Children never see red marks. */
  danger: string;
  dangerTint: string;
  nightSky: string;
  nightHorizon: string;
  onNightSky: string;
  switchThumb: string;
  scrim: string;
  shadow: string;
}

export type ColorName = keyof Colors;

export type PaletteName = 'light' | 'dark' | 'calmLight' | 'calmDark';

export const PALETTES: Record<PaletteName, Colors> = {
  light: {
    primary: '#0F6E7A',
    primaryDark: '#0A525B',
    primaryTint: '#DDF0F1',
    onPrimary: '#FFFFFF',
    background: '#FBF7EF',
    card: '#FFFFFF',
    surfaceMuted: '#EFE8DA',
    border: '#E9E2D4',
    borderStrong: '#938A77',
    text: '#1C2E3D',
    textSecondary: '#566572',
    star: '#FFBE2E',
    helpSurface: '#FFF4D6',
    helpLabel: '#7A5A0C',
    success: '#26734A',
    successTint: '#DDF3E1',
    danger: '#B3362B',
    dangerTint: '#FCE8E4',
    nightSky: '#173A5E',
    nightHorizon: '#2C6485',
    onNightSky: '#FFFFFF',
    switchThumb: '#FFFFFF',
    scrim: 'rgba(15, 31, 48, 0.55)',
    shadow: 'rgba(84, 64, 24, 0.08)',
  },
  dark: {
    primary: '#6CCBD4',
    primaryDark: '#A9E5EA',
    primaryTint: '#16465A',
    onPrimary: '#08202F',
    background: '#0D1F33',
    card: '#162F4B',
    surfaceMuted: '#213D5C',
    border: '#294868',
    borderStrong: '#6F8BA8',
    text: '#F2F5F8',
    textSecondary: '#B0C1D2',
    star: '#FFC94D',
    helpSurface: '#3A3826',
    helpLabel: '#F5D583',
    success: '#85D6A3',
    successTint: '#17423C',
    danger: '#FFA79B',
    dangerTint: '#472B38',
    nightSky: '#173A5E',
    nightHorizon: '#245474',
    onNightSky: '#FFFFFF',
    switchThumb: '#FFFFFF',
    scrim: 'rgba(3, 9, 17, 0.72)',
    shadow: 'rgba(0, 0, 0, 0.24)',
  },
  calmLight: {
    primary: '#4A6B7C',
    primaryDark: '#3A5563',
    primaryTint: '#E1E7E8',
    onPrimary: '#FBFAF7',
    background: '#F3F1EC',
    card: '#FBFAF7',
    surfaceMuted: '#E8E5DD',
    border: '#DDD8CE',
    borderStrong: '#8A867C',
    text: '#2E3436',
    textSecondary: '#5F676B',
    star: '#C4AC74',
    helpSurface: '#EEE8D8',
    helpLabel: '#6B5D38',
    success: '#496956',
    successTint: '#E3EBE4',
    danger: '#8E4F49',
    dangerTint: '#F0E5E2',
    nightSky: '#36454F',
    nightHorizon: '#52646E',
    onNightSky: '#FBFAF7',
    switchThumb: '#FBFAF7',
    scrim: 'rgba(36, 42, 45, 0.55)',
    shadow: 'rgba(46, 52, 54, 0.05)',
  },
  calmDark: {
    primary: '#9DB8C5',
    primaryDark: '#C2D4DC',
    primaryTint: '#2F3F4A',
    onPrimary: '#182129',
    background: '#19212A',
    card: '#232D38',
    surfaceMuted: '#2F3A46',
    border: '#394552',
    borderStrong: '#7A8793',
    text: '#E2E6E8',
    textSecondary: '#AEB8BF',
    star: '#C4AC74',
    helpSurface: '#383832',
    helpLabel: '#D2C49F',
    success: '#A0BFAB',
    successTint: '#2C3C38',
    danger: '#D6A9A3',
    dangerTint: '#40343A',
    nightSky: '#26343F',
    nightHorizon: '#3A4B57',
    onNightSky: '#E2E6E8',
    switchThumb: '#E2E6E8',
    scrim: 'rgba(8, 11, 15, 0.72)',
    shadow: 'rgba(0, 0, 0, 0.16)',
  },
};
