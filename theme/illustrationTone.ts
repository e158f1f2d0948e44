import { colord, extend, type Colord } from 'colord';
import mixPlugin from 'colord/plugins/mix';

import { illustrationColors, type IllustrationPalette } from './illustrationColors';

extend([mixPlugin]);

export type IllustrationLayer = 'sky' | 'scenery' | 'figure' | 'silhouette';

interface IllustrationTone {
  layer: IllustrationLayer;
  isCalm: boolean;
  isDark: boolean;
}

const CALM_GREY_RATIO = 0.55;
const SILHOUETTE_WHITE_RATIO = 0.55;
/** Restores the saturation that mixing with the night colour removes. */
const DUSK_SATURATION_GAIN = 0.12;

/** Share of the night colour in dark mode. The sky is darkest because light text is drawn on it. */
const DUSK_RATIOS: Record<IllustrationLayer, number> = {
  sky: 0.92,
  scenery: 0.4,
  figure: 0,
  silhouette: 0.65,
};

function convertToGrey(color: Colord): Colord {
  return colord({ h: 0, s: 0, l: color.brightness() * 100 });
}

/** Returns the hex value of a light-theme `color` in the given calm, dark or silhouette `tone`. */
export function adjustIllustrationColor(color: string, tone: IllustrationTone): string {
  let adjusted = colord(color);
  if (tone.layer === 'silhouette') {
    adjusted = convertToGrey(adjusted).mix(illustrationColors.white, SILHOUETTE_WHITE_RATIO);
  }
  if (tone.isDark && DUSK_RATIOS[tone.layer] > 0) {
    adjusted = adjusted
      .mix(illustrationColors.navy800, DUSK_RATIOS[tone.layer])
      .saturate(DUSK_SATURATION_GAIN);
  }
  if (tone.isCalm) {
    adjusted = adjusted.mix(convertToGrey(adjusted), CALM_GREY_RATIO);
  }
  return adjusted.toHex();
}

// Every shape of a scene reads the palette, so each tone is converted only once.
const paletteCache = new Map<string, IllustrationPalette>();

export function getIllustrationPalette(tone: IllustrationTone): IllustrationPalette {
  const cacheKey = `${tone.layer}:${tone.isCalm}:${tone.isDark}`;
  let palette = paletteCache.get(cacheKey);
  if (!palette) {
    const entries = Object.entries(illustrationColors).map(([name, color]) => [
      name,
      adjustIllustrationColor(color, tone),
    ]);
    palette = Object.fromEntries(entries) as IllustrationPalette;
    paletteCache.set(cacheKey, palette);
  }
  return palette;
}

/** Applies `tone` to every hex `fill`, `stroke` and `stop-color` attribute in `xml`. */
export function adjustSvgColors(xml: string, tone: IllustrationTone): string {
  return xml.replace(
    /(fill|stroke|stop-color)="(#[0-9a-f]{3,8})"/gi,
    (_match, attribute: string, color: string) =>
      `${attribute}="${adjustIllustrationColor(color, tone)}"`,
  );
}
