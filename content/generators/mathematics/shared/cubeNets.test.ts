import { describeOppositeFaces, foldNet } from './cubeNets';

const CUBE_NETS = [
  'A.../BCDE/F...',
  'A.../BCDE/.F..',
  'A.../BCDE/..F.',
  'A.../BCDE/...F',
  '.A../BCDE/.F..',
  '.A../BCDE/..F.',
  'AB../.CDE/.F..',
  'AB../.CDE/..F.',
  'AB../.CDE/...F',
  'AB../.CD./..EF',
  'ABC../..DEF',
];

function countCoveredFaces(net: string) {
  return new Set(foldNet(net.split('/')).map(({ face }) => face)).size;
}

describe('foldNet', () => {
  test.each(CUBE_NETS)('covers all six faces with the cube net %s', (net) => {
    expect(countCoveredFaces(net)).toBe(6);
  });

  test('leaves a face open when both extra squares are on one side of the row', () => {
    expect(countCoveredFaces('A..B/CDEF')).toBe(5);
  });

  test('rejects squares that are not connected', () => {
    expect(() => foldNet(['ABC.DEF'])).toThrow('not connected');
  });
});

describe('describeOppositeFaces', () => {
  test('pairs the squares of the staircase net', () => {
    expect(describeOppositeFaces(foldNet(['AB..', '.CD.', '..EF']))).toContain(
      'A und D, B und E, C und F',
    );
  });
});
