import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { listFigureRegions } from '@/domain/figures/regions';
import { SAMPLE_FIGURES } from '@/test/figureSamples';
import { renderWithTheme } from '@/test/renderWithTheme';

import { getOverlapArea, insetBox } from './canvas/geometry';
import { TappableFigure } from './TappableFigure';

const TAPPABLE_FIGURES = Object.values(SAMPLE_FIGURES).filter(
  (figure) => listFigureRegions(figure).length > 0,
);
const CANVAS_FIGURES = TAPPABLE_FIGURES.filter(({ type }) => type !== 'wordCards');
const ROUNDING_TOLERANCE = 0.001;

function renderTappableFigure(figure, props = {}) {
  const onToggleRegion = jest.fn();
  renderWithTheme(
    <TappableFigure
      figure={figure}
      selectedRegionIds={[]}
      onToggleRegion={onToggleRegion}
      {...props}
    />,
  );
  return onToggleRegion;
}

function getPercentageBox(element) {
  const { left, top, width, height } = StyleSheet.flatten(element.props.style);
  const box = {
    x: parseFloat(left),
    y: parseFloat(top),
    width: parseFloat(width),
    height: parseFloat(height),
  };
  return insetBox(box, ROUNDING_TOLERANCE);
}

/** The layer is twice the size of the 200 by 100 sample drawing, at page position (10, 300). */
function pressOutlineLayer(pageX, pageY) {
  fireEvent.press(screen.getByTestId('outline-layer', { includeHiddenElements: true }), {
    currentTarget: { measure: (callback) => callback(0, 0, 400, 200, 10, 300) },
    nativeEvent: { pageX, pageY },
  });
}

test.each(TAPPABLE_FIGURES)('toggles each region of a $type with its own checkbox', (figure) => {
  const onToggleRegion = renderTappableFigure(figure);

  screen.getAllByRole('checkbox').forEach((checkbox) => fireEvent.press(checkbox));

  expect(onToggleRegion.mock.calls.flat()).toEqual(listFigureRegions(figure).map(({ id }) => id));
});

test.each(CANVAS_FIGURES)('keeps the checkboxes of a $type from overlapping', (figure) => {
  renderTappableFigure(figure);

  const boxes = screen.getAllByRole('checkbox').map(getPercentageBox);

  expect(boxes.filter((a) => boxes.some((b) => a !== b && getOverlapArea(a, b) > 0))).toEqual([]);
});

test('checks only the selected region', () => {
  renderTappableFigure(SAMPLE_FIGURES.money, { selectedRegionIds: ['2'] });

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('2-Euro-Münze');
});

test('skips the empty cells of a scene when it numbers the regions', () => {
  renderTappableFigure(SAMPLE_FIGURES.scene);

  expect(screen.getByTestId('region-2')).toHaveAccessibleName('12');
});

test.each([
  ['hundredChart', '35', 'Zeile 1, Spalte 2: leer'],
  ['compass', 'O', 'Spitze rechts: leer'],
  ['colorWheel', 'Grün', 'Fragezeichen'],
])('labels the hidden region of a %s without its value %s', (type, regionId, expected) => {
  renderTappableFigure(SAMPLE_FIGURES[type]);

  expect(screen.getByTestId(`region-${regionId}`)).toHaveAccessibleName(expected);
});

test('ignores presses while disabled', () => {
  const onToggleRegion = renderTappableFigure(SAMPLE_FIGURES.drawing, { isDisabled: true });

  fireEvent.press(screen.getByTestId('region-oben'));
  pressOutlineLayer(110, 490);

  expect(onToggleRegion).not.toHaveBeenCalled();
});

test('toggles the region whose outline contains the press', () => {
  const onToggleRegion = renderTappableFigure(SAMPLE_FIGURES.drawing);

  pressOutlineLayer(110, 490);

  expect(onToggleRegion.mock.calls).toEqual([['unten']]);
});

test('ignores a press outside every outline', () => {
  const { drawing } = SAMPLE_FIGURES;
  const onToggleRegion = renderTappableFigure({ ...drawing, regions: drawing.regions.slice(0, 1) });

  pressOutlineLayer(110, 490);

  expect(onToggleRegion).not.toHaveBeenCalled();
});
