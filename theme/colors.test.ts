import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { PALETTES } from './colors';
import { SUBJECT_COLORS } from './subjectColors';

extend([a11yPlugin]);

const SURFACES = ['background', 'card', 'surfaceMuted', 'primaryTint', 'helpSurface'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, 'successTint', 'dangerTint'],
  textSecondary: SURFACES,
  primary: ['background', 'card', 'primaryTint'],
  primaryDark: ['background', 'card', 'primaryTint'],
  onPrimary: ['primary', 'primaryDark', 'success', 'danger'],
  helpLabel: ['background', 'card', 'helpSurface'],
  success: ['background', 'card', 'successTint'],
  danger: ['background', 'card', 'dangerTint'],
  onNightSky: ['nightSky', 'nightHorizon'],
};

function findPairsBelow(minimumRatio, pairs) {
  return pairs.filter(
    ([foreground, background]) => colord(foreground).contrast(background) < minimumRatio,
  );
}

describe.each(Object.entries(PALETTES))('%s palette', (paletteName, colors) => {
  test('keeps text at a contrast of 4.5:1 on its surfaces', () => {
    const pairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
      backgrounds.map((background) => [colors[textColor], colors[background]]),
    );

    expect(findPairsBelow(4.5, pairs)).toEqual([]);
  });

  test('keeps text in and on subject colours at a contrast of 4.5:1', () => {
    const pairs = Object.values(SUBJECT_COLORS[paletteName]).flatMap(({ color, tint }) => [
      [color, tint],
      [color, colors.card],
      [color, colors.background],
      [colors.text, tint],
      [colors.textSecondary, tint],
      [colors.onPrimary, color],
    ]);

    expect(findPairsBelow(4.5, pairs)).toEqual([]);
  });

  test('keeps control outlines at a contrast of 3:1', () => {
    const pairs = [
      [colors.borderStrong, colors.card],
      [colors.borderStrong, colors.background],
    ];

    expect(findPairsBelow(3, pairs)).toEqual([]);
  });
});
