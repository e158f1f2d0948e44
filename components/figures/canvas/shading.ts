import { colord } from 'colord';

export interface Shades {
  highlight: string;
  light: string;
  base: string;
  dark: string;
  edge: string;
}

/** Returns the colours of the lit face, the shaded face and the edges of a body in `base`. */
export function getShades(base: string): Shades {
  const color = colord(base);
  return {
    base,
    highlight: color.lighten(0.26).toHex(),
    light: color.lighten(0.14).toHex(),
    dark: color.darken(0.11).toHex(),
    edge: color.darken(color.brightness() > 0.9 ? 0.42 : 0.24).toHex(),
  };
}
