import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, StyleSheet, View } from 'react-native';

import { WorldScene } from '@/components/worlds/WorldScene';
import { createExercise, createItems } from '@/test/factories';
import { pressControl } from '@/test/renderApp';
import { pressPlayerButton, renderPlayer, submitChoice } from '@/test/renderPlayer';

const PANE_HEIGHT = 600;
const PANE_BORDER_WIDTH = 1;
const SMALL_PHONE = { window: { width: 320, height: 568 } };
const PORTRAIT_TABLET = { window: { width: 820, height: 1180 } };
const LANDSCAPE_TABLET = { window: { width: 1180, height: 820 } };

const pictureExercise = createExercise({
  figure: { type: 'picture', picture: 'sun', label: 'Sonne' },
});
const numberExercise = createExercise({
  format: 'numberInput',
  equation: '_ €',
  hasDecimalKey: true,
  answer: 3.5,
});

function mockMeasuredOverflow(overflowHeight) {
  View.prototype.measure
    .mockImplementationOnce((callback) => callback(0, 0, 390, PANE_HEIGHT + PANE_BORDER_WIDTH))
    .mockImplementationOnce((callback) => callback(0, 0, 390, PANE_HEIGHT + overflowHeight));
}

function fireLayout(element, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}

function reportOverflow(overflowHeight, pane = screen.getByTestId('scroll-pane')) {
  mockMeasuredOverflow(overflowHeight);
  fireLayout(pane, PANE_HEIGHT);
  fireLayout(within(pane).getByTestId('scroll-content'), PANE_HEIGHT + overflowHeight);
}

function getPictureSize(element = screen.getByRole('img', { name: 'Sonne' })) {
  return StyleSheet.flatten(element.props.style)?.maxWidth ?? getPictureSize(element.parent);
}

test('omits an obvious instruction on the first overflow', async () => {
  await renderPlayer(pictureExercise);
  reportOverflow(100);
  expect(screen.queryByText('Tippe eine Antwort an')).toBeNull();
});

test('makes an overflowing task dense before its first layout event', async () => {
  mockMeasuredOverflow(100);
  await renderPlayer(pictureExercise);
  expect(screen.queryByText('Tippe eine Antwort an')).toBeNull();
});

test('ignores a stale layout event when the measured content fits', async () => {
  await renderPlayer(pictureExercise);
  mockMeasuredOverflow(0);
  fireLayout(screen.getByTestId('scroll-content'), PANE_HEIGHT + 100);
  expect(screen.getByText('Tippe eine Antwort an')).toBeOnTheScreen();
});

test('keeps the size of the figure on the first overflow', async () => {
  await renderPlayer(pictureExercise);
  reportOverflow(100);
  expect(getPictureSize()).toBe(182);
});

test('shrinks the figure by the overflow that remains in the dense layout', async () => {
  await renderPlayer(pictureExercise);
  reportOverflow(100);
  reportOverflow(30);
  expect(getPictureSize()).toBeCloseTo(152);
});

test('restores the full size when the font scale changes', async () => {
  await renderPlayer(pictureExercise, { window: { fontScale: 2 } });
  reportOverflow(100);
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));
  expect(screen.getByText('Tippe eine Antwort an')).toBeOnTheScreen();
});

test('restores the full size when the window becomes wider', async () => {
  await renderPlayer(pictureExercise, { window: { width: 320 } });
  reportOverflow(100);
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 500 } }));
  expect(screen.getByText('Tippe eine Antwort an')).toBeOnTheScreen();
});

test('measures again without a layout event when the font scale changes', async () => {
  await renderPlayer(pictureExercise, { window: { fontScale: 2 } });
  mockMeasuredOverflow(100);
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));
  expect(screen.queryByText('Tippe eine Antwort an')).toBeNull();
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

test('shows the owl below a task that leaves room for her', async () => {
  await renderPlayer(createExercise());
  reportOverflow(-104);
  expect(screen.getByTestId('waiting-owl')).toBeOnTheScreen();
});

test('omits the owl where she would cover the task', async () => {
  await renderPlayer(createExercise());
  reportOverflow(-103);
  expect(screen.queryByTestId('waiting-owl')).toBeNull();
});

test("omits the alternative route's introduction where a small phone overflows", async () => {
  await renderPlayer(createExercise(), { ...SMALL_PHONE, altRoute: createExercise({ id: 'alt' }) });
  await submitChoice('11');
  await submitChoice('11');
  reportOverflow(100);
  expect(screen.getByText('Ein anderer Weg')).toBeOnTheScreen();
  expect(screen.queryByText('Wir gehen erst einen kleinen Schritt.')).toBeNull();
});

test.each([
  [390, 56],
  [320, 48],
])('keeps dense answers at width %i at least %i high', async (width, expected) => {
  await renderPlayer(createExercise(), { window: { width } });
  reportOverflow(100);
  expect(screen.getByRole('radio', { name: '12' })).toHaveStyle({ minHeight: expected });
});

test('narrows the gutters on a small phone', async () => {
  await renderPlayer(pictureExercise, SMALL_PHONE);
  expect(screen.getByTestId('scroll-content')).toHaveStyle({ paddingHorizontal: 12 });
});

test("limits the prompt's font scale so that its longest word fits a line", async () => {
  await renderPlayer(createExercise({ prompt: 'Finde die Nachbarhunderter.' }), SMALL_PHONE);
  expect(screen.getByRole('heading').props.maxFontSizeMultiplier).toBeCloseTo(1.39);
});

test("shrinks the summary's scene by the overflow of the results", async () => {
  await renderPlayer(createExercise(), { window: { height: 800 } });
  for (let count = 0; count < 5; count += 1) {
    await submitChoice('12');
    await pressPlayerButton('Weiter');
  }
  reportOverflow(100);
  reportOverflow(30);
  expect(StyleSheet.flatten(screen.UNSAFE_getByType(WorldScene).props.style).height).toBe(210);
});

describe('on a tablet', () => {
  test('enlarges the prompt', async () => {
    await renderPlayer(pictureExercise, PORTRAIT_TABLET);
    expect(screen.getByRole('heading')).toHaveStyle({ fontSize: 33 });
  });

  test('enlarges the figure', async () => {
    await renderPlayer(pictureExercise, PORTRAIT_TABLET);
    expect(getPictureSize()).toBe(273);
  });

  test('enlarges the keys', async () => {
    await renderPlayer(numberExercise, PORTRAIT_TABLET);
    expect(screen.getByRole('button', { name: '0' })).toHaveStyle({ minHeight: 84 });
  });

  test('lets the owl present a task that has no figure', async () => {
    await renderPlayer(createExercise(), LANDSCAPE_TABLET);
    expect(screen.getByTestId('prompt-bubble')).toContainElement(screen.getByRole('heading'));
  });

  test('moves the owl from the prompt to a help step', async () => {
    await renderPlayer(createExercise(), LANDSCAPE_TABLET);
    await pressControl('Hilfe');
    expect(screen.queryByTestId('prompt-bubble')).toBeNull();
  });

  test('shows the owl below a centred figure that leaves room for her', async () => {
    await renderPlayer(pictureExercise, LANDSCAPE_TABLET);
    reportOverflow(-300, screen.getAllByTestId('scroll-pane')[0]);
    expect(screen.getByTestId('waiting-owl')).toBeOnTheScreen();
  });

  test('shows no owl in the answer pane', async () => {
    await renderPlayer(pictureExercise, LANDSCAPE_TABLET);
    reportOverflow(-300, screen.getAllByTestId('scroll-pane')[1]);
    expect(screen.queryByTestId('waiting-owl')).toBeNull();
  });

  test('keeps the answer pane at full size when the task pane overflows', async () => {
    await renderPlayer(pictureExercise, LANDSCAPE_TABLET);
    reportOverflow(100, screen.getAllByTestId('scroll-pane')[0]);
    expect(screen.getByText('Tippe eine Antwort an')).toBeOnTheScreen();
  });
});

describe('a solution', () => {
  const exercise = createExercise({
    figure: { type: 'text', text: 'Aufgabenbild' },
    solutionFigure: { type: 'text', text: 'Lösungsbild' },
    solutionPath: ['Schritt'],
  });
  const listParts = () =>
    screen
      .getAllByText(/^(Aufgabenbild|Lösung|Lösungsbild|Schritt)$/)
      .flatMap(({ children }) => children);

  test('shows each figure first while all of it fits', async () => {
    await renderPlayer(exercise);
    await submitChoice('12');
    expect(listParts()).toEqual(['Aufgabenbild', 'Lösung', 'Lösungsbild', 'Schritt']);
  });

  test('shows the key and the steps first when it overflows', async () => {
    await renderPlayer(exercise);
    await submitChoice('12');
    reportOverflow(100);
    expect(listParts()).toEqual(['Lösung', 'Schritt', 'Lösungsbild', 'Aufgabenbild']);
  });
});
