import type { FigureOf, FigureType } from '@/domain/figures/figure';

const SQUARE_SVG = '<svg viewBox="0 0 32 32"><rect width="32" height="32" fill="#E53935"/></svg>';

export const SAMPLE_PICTURES = { 'red-apple': SQUARE_SVG, hedgehog: SQUARE_SVG, plant: SQUARE_SVG };

/** One small figure of each type. */
export const SAMPLE_FIGURES: { [Type in FigureType]: FigureOf<Type> } = {
  picture: { type: 'picture', picture: 'hedgehog', label: 'Igel' },
  scene: {
    type: 'scene',
    backdrop: 'meadow',
    rows: [[{ label: 'Igel', picture: 'hedgehog' }, null, { label: '12', text: '12' }]],
  },
  diagram: {
    type: 'diagram',
    picture: 'plant',
    label: 'Eine Pflanze',
    width: 300,
    height: 300,
    regions: [
      { label: 'Blüte', box: [110, 0, 80, 80] },
      { label: 'Wurzel', box: [100, 220, 100, 80] },
    ],
    markedRegions: ['Wurzel'],
  },
  drawing: {
    type: 'drawing',
    label: 'Zwei Flächen',
    width: 200,
    height: 100,
    svg: '<path d="M0 0H200L0 100z" fill="#FDD835"/><text x="130" y="80" font-size="20" font-weight="bold">4 cm</text>',
    regions: [
      { label: 'oben', box: [0, 0, 200, 100], outline: 'M0 0H200L0 100z' },
      { label: 'unten', box: [0, 0, 200, 100], outline: 'M200 0V100H0z' },
    ],
  },
  pictureGroups: {
    type: 'pictureGroups',
    label: 'Äpfel',
    groups: [{ picture: 'red-apple', count: 7, crossedOutCount: 2 }],
  },
  tenFrame: { type: 'tenFrame', size: 10, counts: [5, 3], isStacked: true, crossedOutCount: 1 },
  numberLine: {
    type: 'numberLine',
    min: 0,
    max: 20,
    tickStep: 1,
    labeledValues: [0, 10, 20],
    markers: [
      { value: 7, label: 'A' },
      { value: 11, label: 'B' },
    ],
  },
  hundredChart: {
    type: 'hundredChart',
    firstNumber: 34,
    rowCount: 2,
    columnCount: 2,
    visibleNumbers: [34],
    highlightedNumbers: [45],
  },
  baseTenBlocks: { type: 'baseTenBlocks', tens: 6, ones: 2 },
  placeValueTable: { type: 'placeValueTable', values: [3, '?', 7], display: 'digits' },
  numberWall: { type: 'numberWall', rows: [['?'], [3, 4]] },
  numberHouse: { type: 'numberHouse', roof: 7, rows: [[3, '?']] },
  dotArray: { type: 'dotArray', rowCount: 3, columnCount: 7 },
  dice: { type: 'dice', values: [2, 6] },
  columnArithmetic: {
    type: 'columnArithmetic',
    rows: [
      { text: '38' },
      { text: '+2?' },
      { text: '1 ', isCarry: true, hasRuleBelow: true },
      { text: '65' },
    ],
  },
  clock: { type: 'clock', hour: 14, minute: 30 },
  money: { type: 'money', cents: [500, 200, 20] },
  ruler: { type: 'ruler', lengthCm: 8, fromMm: 10, toMm: 65 },
  measuringJug: {
    type: 'measuringJug',
    capacityMl: 1000,
    tickStepMl: 100,
    labelStepMl: 500,
    filledMl: 700,
  },
  fraction: { type: 'fraction', shape: 'circle', partCount: 4, filledCount: 3 },
  spinner: { type: 'spinner', sectors: ['red', 'blue', 'blue', 'yellow'] },
  barChart: {
    type: 'barChart',
    title: 'Haustiere',
    axisStep: 2,
    bars: [
      { label: 'Hund', value: 8 },
      { label: 'Katze', value: 5 },
    ],
  },
  tallyChart: {
    type: 'tallyChart',
    rows: [
      { label: 'Äpfel', picture: 'red-apple', value: 6 },
      { label: 'Birnen', value: 2 },
    ],
  },
  table: {
    type: 'table',
    rows: [
      ['Hefte', 'Preis'],
      [2, '?'],
    ],
  },
  shapes: { type: 'shapes', shapes: [{ shape: 'triangle', color: 'red' }, { shape: 'sphere' }] },
  grid: { type: 'grid', label: 'Muster', rows: ['r?', '.A'], axis: 'vertical' },
  cubeBuilding: {
    type: 'cubeBuilding',
    heights: [
      [3, 2],
      [1, 0],
    ],
  },
  compass: { type: 'compass', labeledPoints: ['N'], arrowDegrees: 90 },
  text: { type: 'text', title: 'Im Zoo', text: 'Mia sieht einen **Löwen**.' },
  wordCards: { type: 'wordCards', words: ['Der', 'Igel', 'schläft.'], picture: 'hedgehog' },
  syllableArcs: { type: 'syllableArcs', syllables: ['I', ''], picture: 'hedgehog' },
  staff: { type: 'staff', notes: 'C4 r | F#4/2', timeSignature: '2/4' },
  toneShapes: { type: 'toneShapes', notes: 'C4!p r G4/2!f' },
  colorWheel: {
    type: 'colorWheel',
    segmentCount: 6,
    hiddenSegments: ['Grün'],
    markedSegments: ['Rot'],
  },
  swatches: {
    type: 'swatches',
    isMixture: true,
    swatches: [
      { label: 'Gelb', hex: '#FDD835' },
      { label: 'Blau', hex: '#2F74D6' },
      { label: 'Grün' },
    ],
  },
};
