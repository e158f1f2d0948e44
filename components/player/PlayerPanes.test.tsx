import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';

import { createExercise, createItems } from '@/test/factories';
import { pressControl } from '@/test/renderApp';
import { renderPlayer } from '@/test/renderPlayer';

jest.useFakeTimers();

const PANE_HEIGHT = 600;
const PANE_BORDER_WIDTH = 1;

const pictureExercise = createExercise({
  figure: { type: 'picture', picture: 'sun', label: 'Sonne' },
});
const numberExercise = createExercise({
  format: 'numberInput',
  equation: '_ €',
  hasDecimalKey: true,
  answer: 3.5,
});

function reportOverflow(overflowHeight) {
  View.prototype.measure.mockImplementationOnce((callback) =>
    callback(0, 0, 390, PANE_HEIGHT + PANE_BORDER_WIDTH),
  );
  const pane = screen.getByTestId('scroll-pane');
  fireEvent(pane, 'layout', { nativeEvent: { layout: { height: PANE_HEIGHT } } });
  fireEvent(pane, 'contentSizeChange', 390, PANE_HEIGHT + overflowHeight);
}

function getPictureSize(element = screen.getByRole('img', { name: 'Sonne' })) {
  return StyleSheet.flatten(element.props.style)?.maxWidth ?? getPictureSize(element.parent);
}

test('omits an obvious instruction before it shrinks the figure', async () => {
  await renderPlayer(pictureExercise);
  reportOverflow(100);
  expect(screen.queryByText('Tippe eine Antwort an')).toBeNull();
  expect(getPictureSize()).toBe(182);
});

test('shrinks the figure by the overflow that remains in the dense layout', async () => {
  await renderPlayer(pictureExercise);
  reportOverflow(100);
  reportOverflow(30);
  expect(getPictureSize()).toBeCloseTo(152);
});

test('keeps the layout once the child has started to answer', async () => {
  await renderPlayer(pictureExercise);
  await pressControl('12', 'radio');
  reportOverflow(100);
  expect(screen.getByText('Tippe eine Antwort an')).toBeOnTheScreen();
});

test('stays on the next empty gap when a help step makes the layout dense', async () => {
  const gapOptions = [createItems('d', 't'), createItems('b', 'p')];
  await renderPlayer(
    createExercise({ format: 'clozeSelect', text: 'Hun_ im Kor_', gapOptions, answer: ['d', 'b'] }),
  );
  await pressControl('d', 'radio');
  await pressControl('Hilfe');
  reportOverflow(100);
  expect(screen.getByRole('button', { name: 'Lücke 2' })).toBeExpanded();
});

test('offers to scroll when 24 points of content are hidden', async () => {
  await renderPlayer(pictureExercise);
  reportOverflow(24);
  expect(screen.getByRole('button', { name: 'Weiter nach unten' })).toBeOnTheScreen();
});

test('keeps the keypad outside the scrolling content', async () => {
  await renderPlayer(numberExercise);
  const key = screen.getByRole('button', { name: '0' });
  expect(screen.getByTestId('scroll-pane')).not.toContainElement(key);
});

test('scrolls the keypad with the task at 200% text', async () => {
  await renderPlayer(numberExercise, { window: { fontScale: 2 } });
  const pane = within(screen.getByTestId('scroll-pane'));
  expect(pane.getByRole('button', { name: '0' })).toBeOnTheScreen();
});

test('types and corrects a decimal number in the dense layout', async () => {
  await renderPlayer(numberExercise);
  reportOverflow(100);
  for (const key of ['3', 'Komma', '9', 'Letzte Ziffer löschen', '5']) await pressControl(key);
  expect(screen.getByRole('status', { name: 'Deine Zahl: 3,5' })).toBeOnTheScreen();
});
