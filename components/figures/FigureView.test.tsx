import { render, screen } from '@testing-library/react-native';
import { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';

import { PicturesProvider } from '@/context/PicturesContext';
import { ThemeContext } from '@/context/ThemeContext';
import { figureSchema } from '@/domain/figures/figure';
import { SAMPLE_FIGURES, SAMPLE_PICTURES } from '@/test/figureSamples';
import { createTheme } from '@/theme';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureView } from './FigureView';

const EXPECTED_LABELS = {
  picture: 'Igel',
  scene: 'Wiese, von links oben nach rechts unten. Reihe 1: Igel, leer, 12.',
  diagram: 'Eine Pflanze. Eine Markierung ist unten in der Mitte.',
  drawing: 'Zwei Flächen. Im Bild steht: 4 cm.',
  pictureGroups:
    'Äpfel. Gruppe 1: ein Fünfer, eins, noch eins. Davon durchgestrichen: eins, noch eins.',
  tenFrame:
    'Zehnerfeld. Reihe 1: blau, blau, blau, blau, blau. Reihe 2: orange, orange, orange durchgestrichen, leer, leer.',
  numberLine:
    'Zahlenstrahl mit 20 gleichen Abschnitten. Beschriftet: 0, 10, 20. Schild A: 3 Striche links von 10. Schild B: 1 Strich rechts von 10.',
  hundredChart: 'Hundertertafel. Zeile 1: 34, leer. Zeile 2: leer, Fragezeichen markiert.',
  baseTenBlocks: 'Zehnerstangen: ein Fünfer, eins. Einerwürfel: eins, noch eins.',
  placeValueTable: 'Stellenwerttafel. Hunderter: 3. Zehner: Fragezeichen. Einer: 7.',
  numberWall: 'Zahlenmauer, von oben nach unten. Reihe 1: Fragezeichen. Reihe 2: 3, 4.',
  numberHouse: 'Zahlenhaus. Im Dach: 7. Stockwerk 1: 3, Fragezeichen.',
  dotArray: 'Punktefeld: 3 Reihen mit je 7 Punkten.',
  dice: 'Punkte auf Würfel 1: eins, noch eins. Punkte auf Würfel 2: ein Fünfer, eins.',
  columnArithmetic:
    'Schriftliche Rechnung, rechtsbündig. Zeile: 3, 8. Zeile: plus, 2, Fragezeichen. Kleine Ziffern: 1, leer. Strich. Zeile: 6, 5.',
  clock: 'Uhr. Der kurze Zeiger zeigt zwischen die 2 und die 3. Der lange Zeiger zeigt auf die 6.',
  money: 'Geld: 5-Euro-Schein, 2-Euro-Münze, 20-Cent-Münze.',
  ruler:
    'Lineal mit Zentimetern. Der Stift beginnt bei der 1 und endet 5 Teilstriche hinter der 6.',
  measuringJug:
    'Messbecher bis 1000 Milliliter mit 10 Strichen. Das Wasser steht 2 Striche über der Zahl 500.',
  fraction: 'Kreis aus gleich großen Teilen: gefärbt, gefärbt, gefärbt, weiß.',
  spinner: 'Glücksrad mit gleich großen Feldern: rot, blau, blau, gelb.',
  barChart:
    'Säulendiagramm. Haustiere. Ein Abschnitt steht für 2. Hund: 4 Abschnitte hoch. Katze: 2,5 Abschnitte hoch.',
  tallyChart: 'Strichliste. Äpfel: ein Fünfer, eins. Birnen: eins, noch eins.',
  table: 'Tabelle. Zeile 1: Hefte, Preis. Zeile 2: 2, Fragezeichen.',
  shapes: 'Form mit drei Seiten, rot. Körper, der überall rund ist.',
  grid: 'Muster. Eine gestrichelte Linie läuft senkrecht durch die Mitte. Zeile 1: rot, Fragezeichen. Zeile 2: leer, A.',
  cubeBuilding:
    'Würfelgebäude. Höhe der Türme, von der hinteren zur vorderen Reihe. Reihe 1: 3, 2. Reihe 2: 1, 0.',
  compass:
    'Windrose. Spitze oben: N. Spitze rechts: leer. Spitze unten: leer. Spitze links: leer. Der Pfeil zeigt nach rechts.',
  wordCards: 'Karten: Der, Igel, schläft.',
  syllableArcs: 'Silbenbögen: Bogen mit I, Bogen.',
  staff:
    'Notenzeile, die Linien sind von unten gezählt. Am Anfang steht 2 über 4. ' +
    'Ausgefüllte Note mit Hals, auf der 1. unteren Hilfslinie. Zickzack-Zeichen. Senkrechter Strich. ' +
    'Hohle Note mit Hals, im 1. Zwischenraum, davor ein Kreuz.',
  toneShapes:
    'Klangbild. Dünner Strich, Länge 1, unten. Lücke. Dicker Strich, Länge 2, weiter oben.',
  colorWheel:
    'Farbkreis, von oben im Uhrzeigersinn: Gelb, Orange, Rot markiert, Violett, Blau, Fragezeichen.',
  swatches: 'Farbkleckse: Gelb plus Blau ergibt Fragezeichen.',
};

const FIGURE_TYPES = figureSchema.options.map((option) => option.shape.type.value);

function renderFigureView(figure, { size = 'regular', isDark = false, isCalm = false } = {}) {
  render(
    <ThemeContext value={createTheme({ isDark, isCalm, isMotionReduced: false })}>
      <PicturesProvider pictures={SAMPLE_PICTURES}>
        <FigureView figure={figure} size={size} />
      </PicturesProvider>
    </ThemeContext>,
  );
}

function listProps(component, propName) {
  return screen.UNSAFE_getAllByType(component).map((element) => element.props[propName]);
}

afterEach(() => jest.restoreAllMocks());

describe.each(['regular', 'compact'])('in %s size', (size) => {
  test('exposes the words of a text figure instead of a label', () => {
    renderFigureView(SAMPLE_FIGURES.text, { size });

    expect(screen.getByText('Mia sieht einen Löwen.')).toBeOnTheScreen();
  });

  test.each(FIGURE_TYPES.filter((type) => type !== 'text'))(
    'renders a %s with its label',
    (type) => {
      renderFigureView(SAMPLE_FIGURES[type], { size });

      expect(screen.getByLabelText(EXPECTED_LABELS[type])).toBeOnTheScreen();
    },
  );
});

test.each(FIGURE_TYPES)('passes only valid props of a %s to the native SVG views', (type) => {
  const warn = jest.spyOn(console, 'warn');
  const error = jest.spyOn(console, 'error');

  renderFigureView(SAMPLE_FIGURES[type]);

  expect([...warn.mock.calls, ...error.mock.calls]).toEqual([]);
});

test('keeps the colours of a figure in calm dark mode', () => {
  renderFigureView(
    { type: 'shapes', shapes: [{ shape: 'circle', color: 'red' }] },
    { isCalm: true, isDark: true },
  );

  expect(listProps(Path, 'fill')).toEqual(['#E53935']);
});

test('keeps the colours of a pack picture in calm mode', () => {
  renderFigureView(SAMPLE_FIGURES.picture, { isCalm: true });

  expect(listProps(Rect, 'fill')).toEqual(['#E53935']);
});

test('keeps the label of a picture that the pack lacks', () => {
  renderFigureView({ type: 'picture', picture: 'unknown', label: 'Igel' });

  expect(screen.getByLabelText('Igel')).toBeOnTheScreen();
});

test('starts the second run of a stacked frame in the second row', () => {
  const { blue, orange, white } = FIGURE_COLORS;

  renderFigureView({ type: 'tenFrame', size: 10, counts: [2, 2], isStacked: true });

  expect(listProps(Circle, 'fill')).toEqual([
    blue,
    blue,
    white,
    white,
    white,
    orange,
    orange,
    white,
    white,
    white,
  ]);
});

test('prints only the visible numbers of a hundred chart', () => {
  renderFigureView(SAMPLE_FIGURES.hundredChart);

  expect(listProps(SvgText, 'children')).toEqual(['34', '?']);
});

test('prints the names of captioned regions and not of marked ones', () => {
  renderFigureView({ ...SAMPLE_FIGURES.diagram, captionedRegions: ['Blüte'] });

  expect(listProps(SvgText, 'children')).toEqual(['Blüte']);
});
