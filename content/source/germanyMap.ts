/** Derives a diagram from @svg-maps/germany, by MapSVG and Victor Cazanave, under CC BY 4.0. */
import sourceMap from '@svg-maps/germany';
import { once, round } from 'es-toolkit';
import { pointsOnPath, type Point } from 'points-on-path';

export const GERMANY_MAP_ID = 'germany';

interface StateRegion {
  label: string;
  box: [x: number, y: number, width: number, height: number];
  outline: string;
}

interface GermanyMap {
  svg: string;
  diagram: { label: string; width: number; height: number; regions: StateRegion[] };
}

const WIDTH = 300;
const HEIGHT = 404;
const MARGIN = 4;
const SOURCE_WIDTH = 586;
const SCALE = (WIDTH - 2 * MARGIN) / SOURCE_WIDTH;
/** In source units. Outlines are simplified because each exercise embeds a copy of them. */
const SIMPLIFICATION_DISTANCE = 2.2;
const MIN_BOX_SIZE = 48;

const FILLS = {
  green: '#A9D88E',
  yellow: '#FFDF85',
  blue: '#A8D3F2',
  violet: '#CDC0F2',
  cityState: '#E57F3A',
};

/** Neighbours have different fills. City states come last, so that they are drawn on top. */
const STATES = [
  { id: 'sh', label: 'Schleswig-Holstein', fill: FILLS.yellow },
  { id: 'mv', label: 'Mecklenburg-Vorpommern', fill: FILLS.violet },
  { id: 'ni', label: 'Niedersachsen', fill: FILLS.green },
  { id: 'bb', label: 'Brandenburg', fill: FILLS.yellow },
  { id: 'st', label: 'Sachsen-Anhalt', fill: FILLS.blue },
  { id: 'nw', label: 'Nordrhein-Westfalen', fill: FILLS.violet },
  { id: 'he', label: 'Hessen', fill: FILLS.blue },
  { id: 'th', label: 'Thüringen', fill: FILLS.violet },
  { id: 'sn', label: 'Sachsen', fill: FILLS.green },
  { id: 'rp', label: 'Rheinland-Pfalz', fill: FILLS.yellow },
  { id: 'sl', label: 'Saarland', fill: FILLS.violet },
  { id: 'bw', label: 'Baden-Württemberg', fill: FILLS.green },
  { id: 'by', label: 'Bayern', fill: FILLS.yellow },
  { id: 'hh', label: 'Hamburg', fill: FILLS.cityState },
  { id: 'hb', label: 'Bremen', fill: FILLS.cityState },
  { id: 'be', label: 'Berlin', fill: FILLS.cityState },
];

function getStatePolygons(stateId: string): Point[][] {
  const locations: { id: string; path: string }[] = sourceMap.locations;
  const location = locations.find(({ id }) => id === stateId);
  if (!location) throw new Error(`@svg-maps/germany has no location with id "${stateId}"`);
  return (
    pointsOnPath(location.path, undefined, SIMPLIFICATION_DISTANCE)
      // A closed polygon repeats its first point, so one with three points has no area.
      .filter((polygon) => polygon.length > 3)
      .map((polygon) =>
        polygon.map(([x, y]) => [round(x * SCALE + MARGIN, 1), round(y * SCALE + MARGIN, 1)]),
      )
  );
}

/** Returns the range of `coordinates`, widened around its centre to at least `MIN_BOX_SIZE`. */
function getPaddedRange(coordinates: number[]): { start: number; size: number } {
  const min = Math.min(...coordinates);
  const max = Math.max(...coordinates);
  const size = Math.max(MIN_BOX_SIZE, Math.round(max - min));
  return { start: Math.round((min + max - size) / 2), size };
}

function createStateRegion(stateId: string, label: string): StateRegion {
  const polygons = getStatePolygons(stateId);
  const horizontal = getPaddedRange(polygons.flat().map(([x]) => x));
  const vertical = getPaddedRange(polygons.flat().map(([, y]) => y));
  return {
    label,
    box: [horizontal.start, vertical.start, horizontal.size, vertical.size],
    outline: polygons.map((polygon) => `M${polygon.join('L')}Z`).join(''),
  };
}

export const getGermanyMap = once((): GermanyMap => {
  const states = STATES.map(({ id, label, fill }) => ({
    fill,
    region: createStateRegion(id, label),
  }));
  const paths = states.map(({ fill, region }) => `<path d="${region.outline}" fill="${fill}"/>`);
  const group = `<g stroke="#4A5560" stroke-width="0.8" stroke-linejoin="round">${paths.join('')}</g>`;
  return {
    svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}">${group}</svg>`,
    diagram: {
      label: 'Deutschland mit seinen Bundesländern',
      width: WIDTH,
      height: HEIGHT,
      regions: states.map(({ region }) => region),
    },
  };
});
