import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import {
  adjustIllustrationColor,
  adjustSvgColors,
  getIllustrationPalette,
} from './illustrationTone';
import { createTheme } from './theme';

extend([a11yPlugin]);

const baseTone = { layer: 'figure', isCalm: false, isDark: false };

test('keeps a colour in the light theme', () => {
  expect(adjustIllustrationColor('#b9784b', baseTone)).toBe('#b9784b');
});

test('keeps the colour of a figure in dark mode', () => {
  expect(adjustIllustrationColor('#b9784b', { ...baseTone, isDark: true })).toBe('#b9784b');
});

test('mutes a fully saturated colour in calm mode', () => {
  const muted = adjustIllustrationColor('#ffbe2e', { ...baseTone, isCalm: true });

  expect(colord(muted).toHsl().s).toBeLessThan(65);
});

test('draws a silhouette in grey', () => {
  const grey = adjustIllustrationColor('#7a67cf', { ...baseTone, layer: 'silhouette' });

  expect(colord(grey).toHsl().s).toBe(0);
});

test.each([
  { isDark: false, isCalm: false },
  { isDark: false, isCalm: true },
  { isDark: true, isCalm: false },
  { isDark: true, isCalm: true },
])('keeps text readable on the meadow sky with %j', (mode) => {
  const { colors } = createTheme({ ...mode, isMotionReduced: false });

  const sky = getIllustrationPalette({ ...mode, layer: 'sky' });

  expect(colord(colors.text).contrast(sky.cyan100)).toBeGreaterThanOrEqual(4.5);
});

test('leaves a gradient reference in an SVG unchanged', () => {
  const xml = '<path fill="url(#abc)"/>';

  expect(adjustSvgColors(xml, { ...baseTone, isCalm: true })).toBe(xml);
});
