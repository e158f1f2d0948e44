import { useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import type { ShapeName } from '@/domain/figures/geometryFigures';

import type { Shades } from '../canvas/shading';
import type { PlaneShapeName } from './planeShapes';

type SolidName = Exclude<ShapeName, PlaneShapeName | 'placeholder'>;
type Surface = 'light' | 'base' | 'dark' | 'curved' | 'spherical';

interface SolidDesign {
  faces: [surface: Surface, path: string][];
  hiddenEdges?: string;
}

const SOLIDS: Record<SolidName, SolidDesign> = {
  cube: {
    faces: [
      ['base', 'M-37-17H17V37H-37z'],
      ['light', 'M-37-17l20-20H37L17-17z'],
      ['dark', 'M17-17l20-20V17L17 37z'],
    ],
    hiddenEdges: 'M-17-37V17H37M-17 17l-20 20',
  },
  cuboid: {
    faces: [
      ['base', 'M-43-8H27V26H-43z'],
      ['light', 'M-43-8l16-16H43L27-8z'],
      ['dark', 'M27-8l16-16V10L27 26z'],
    ],
    hiddenEdges: 'M-27-24V10H43M-27 10l-16 16',
  },
  sphere: { faces: [['spherical', 'M-38 0a38 38 0 1 0 76 0a38 38 0 1 0-76 0z']] },
  cylinder: {
    faces: [
      ['curved', 'M-27-29V29a27 10 0 0 0 54 0V-29z'],
      ['light', 'M-27-29a27 10 0 1 0 54 0a27 10 0 1 0-54 0z'],
    ],
    hiddenEdges: 'M-27 29a27 10 0 0 1 54 0',
  },
  cone: {
    faces: [['curved', 'M0-40L-31 28a31 11 0 0 0 62 0z']],
    hiddenEdges: 'M-31 28a31 11 0 0 1 62 0',
  },
  pyramid: {
    faces: [
      ['base', 'M0-39L-41 35H19z'],
      ['dark', 'M0-39L19 35 41 15z'],
    ],
    hiddenEdges: 'M-41 35l22-20H41M-19 15L0-39',
  },
};

/** A shaded solid around the origin, with its hidden edges dashed. */
export function Solid({ name, shades }: { name: SolidName; shades: Shades }): ReactElement {
  const id = useId();
  const { faces, hiddenEdges } = SOLIDS[name];
  const fills: Record<Surface, string> = {
    ...shades,
    curved: `url(#${id}curved)`,
    spherical: `url(#${id}spherical)`,
  };
  return (
    <G stroke={shades.edge} strokeWidth={1.6} strokeLinejoin="round">
      <Defs>
        <LinearGradient id={`${id}curved`}>
          <Stop offset={0} stopColor={shades.base} />
          <Stop offset={0.3} stopColor={shades.light} />
          <Stop offset={1} stopColor={shades.dark} />
        </LinearGradient>
        <RadialGradient id={`${id}spherical`} cx="35%" cy="30%" fx="35%" fy="30%" r="75%">
          <Stop offset={0} stopColor={shades.highlight} />
          <Stop offset={0.5} stopColor={shades.base} />
          <Stop offset={1} stopColor={shades.edge} />
        </RadialGradient>
      </Defs>
      {faces.map(([surface, path]) => (
        <Path key={path} d={path} fill={fills[surface]} />
      ))}
      {hiddenEdges && <Path d={hiddenEdges} fill="none" strokeWidth={1} strokeDasharray="3 3" />}
    </G>
  );
}
