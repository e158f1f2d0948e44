import { fireEvent, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { setLanguage } from '@/locales/i18n';
import { createExercise, createItems } from '@/test/factories';
import { pressControl } from '@/test/renderApp';
import { renderPlayer } from '@/test/renderPlayer';

// Views have no native tag in Jest, so Reanimated warns about each scroll ref.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

async function pressEach(names, role = 'button') {
  for (const name of names) await pressControl(name, role);
}

/** Returns whether the answer led to the solution path. */
async function submitAnswer(buttonName = 'Fertig') {
  await pressControl(buttonName);
  return screen.queryByTestId(/^solution-/) !== null;
}

function listValues(prefix) {
  return screen
    .queryAllByTestId(new RegExp(`^${prefix}-`))
    .map(({ props }) => props.testID.replace(`${prefix}-`, ''));
}

describe('choices', () => {
  test.each(['11 12 13', '11 13 12', '12 11 13', '12 13 11', '13 11 12', '13 12 11'])(
    'accepts 12 for 7 + 5 among %s',
    async (order) => {
      await renderPlayer(createExercise({ options: createItems(...order.split(' ')) }));
      await pressControl('12', 'radio');
      expect(await submitAnswer()).toBe(true);
    },
  );

  test('deselects a multiple-choice option on its second tap', async () => {
    await renderPlayer(createExercise({ format: 'multipleChoice', answer: ['11', '13'] }));
    await pressEach(['11', '12', '13', '12'], 'checkbox');
    expect(await submitAnswer()).toBe(true);
  });

  test('accepts "Stimmt nicht" for a false statement', async () => {
    await renderPlayer(createExercise({ format: 'trueFalse', answer: false }));
    await pressControl('Stimmt nicht', 'radio');
    expect(await submitAnswer()).toBe(true);
  });

  test('names sound cards by letter, not by their description', async () => {
    const options = ['hoher Ton', 'tiefer Ton'].map((value) => ({
      value,
      listenAudioFile: 'a.mp3',
    }));
    await renderPlayer(createExercise({ options, answer: 'hoher Ton' }));
    expect(screen.getAllByRole('radio', { name: /^Klang [AB]$/ })).toHaveLength(2);
    expect(screen.queryByText(/Ton/)).toBeNull();
  });

  test('accepts the tapped region of a figure', async () => {
    const figure = { type: 'wordCards', words: ['Hund', 'bellt'] };
    await renderPlayer(createExercise({ format: 'tapImage', figure, answer: ['1'] }));
    await pressControl(/Hund/, 'checkbox');
    expect(await submitAnswer()).toBe(true);
  });
});

describe('numberInput for 3,50 € on an English device', () => {
  test.each([
    [['3', 'Comma', '5'], true],
    [['3', 'Comma', '5', '0'], true],
    [['3', '5', '0'], false],
  ])('evaluates the keys %j as %s', async (keys, isCorrect) => {
    setLanguage('en');
    await renderPlayer(
      createExercise({ format: 'numberInput', equation: '_ €', hasDecimalKey: true, answer: 3.5 }),
    );
    await pressEach(keys);
    expect(await submitAnswer('Done')).toBe(isCorrect);
  });
});

describe('clozeSelect', () => {
  const exercise = createExercise({
    format: 'clozeSelect',
    text: 'Der Hun_ ist im Kor_.',
    gapOptions: [createItems('d', 't'), createItems('b', 'p')],
    answer: ['d', 'b'],
  });

  test('moves to the next empty gap after a choice', async () => {
    await renderPlayer(exercise);
    await pressEach(['d', 'b'], 'radio');
    expect(await submitAnswer()).toBe(true);
  });

  test('changes a filled gap after a tap on it', async () => {
    await renderPlayer(exercise);
    await pressControl('t', 'radio');
    await pressControl('Lücke 1: t');
    await pressControl('d', 'radio');
    expect(screen.getByRole('button', { name: 'Lücke 1: d' })).toBeOnTheScreen();
  });
});

describe('dragOrder', () => {
  const createOrderExercise = (word) =>
    createExercise({ format: 'dragOrder', items: createItems(...word), answer: [...word] });
  const swapCards = (...indexes) =>
    pressEach(
      indexes.map((index) => new RegExp(`Platz ${index + 1} `)),
      'checkbox',
    );

  async function spellWord(word) {
    for (const [index, letter] of [...word].entries()) {
      await swapCards(index, listValues('card').indexOf(letter, index));
    }
  }

  test.each([
    ['MAMA', true],
    ['MAAM', false],
  ])('evaluates %s as %s', async (word, isCorrect) => {
    await renderPlayer(createOrderExercise('MAMA'));
    await spellWord(word);
    expect(await submitAnswer()).toBe(isCorrect);
  });

  test('accepts either M at the start of MAMA', async () => {
    await renderPlayer(createOrderExercise('MAMA'));
    await spellWord('MAMA');
    await swapCards(0, 2);
    expect(await submitAnswer()).toBe(true);
  });

  test.each(['a', 'b', 'c'])('starts unsolved with seed %s', async (attemptId) => {
    await renderPlayer(createOrderExercise('ABC'), { attemptId });
    expect(await submitAnswer()).toBe(false);
  });

  test('keeps the arrangement after a wrong answer', async () => {
    await renderPlayer(createOrderExercise('MAMA'));
    await spellWord('AAMM');
    await submitAnswer();
    expect(listValues('card')).toEqual(['A', 'A', 'M', 'M']);
  });

  test('gives each card of a row the height of the tallest', async () => {
    await renderPlayer(createOrderExercise('ABC'));
    fireEvent(screen.getByTestId('card-A'), 'layout', { nativeEvent: { layout: { height: 130 } } });
    expect(screen.getByTestId('card-B')).toHaveStyle({ minHeight: 130 });
  });

  test('counts a double tap on submit once', async () => {
    await renderPlayer(createOrderExercise('ABC'));
    fireEvent.press(screen.getByRole('button', { name: 'Fertig' }));
    fireEvent.press(screen.getByRole('button', { name: 'Fertig' }));
    expect(screen.getAllByTestId('help-step')).toHaveLength(1);
  });
});

describe('matchPairs', () => {
  const exercise = createExercise({
    format: 'matchPairs',
    leftItems: createItems('2+4', '3+3', '1+4'),
    rightItems: createItems('6', '6', '5'),
    answer: [
      ['2+4', '6'],
      ['3+3', '6'],
      ['1+4', '5'],
    ],
  });

  function connectCards(left, right, occurrenceIndex = 0) {
    fireEvent.press(screen.getByTestId(`left-${left}`));
    fireEvent.press(screen.getAllByTestId(`right-${right}`)[occurrenceIndex]);
  }

  test.each([0, 1])('accepts occurrence %i of 6 for 2+4', async (occurrenceIndex) => {
    await renderPlayer(exercise);
    connectCards('2+4', '6', occurrenceIndex);
    connectCards('3+3', '6', 1 - occurrenceIndex);
    connectCards('1+4', '5');
    expect(await submitAnswer()).toBe(true);
  });

  test('does not start with the partners side by side', async () => {
    await renderPlayer(exercise);
    expect(listValues('right')).not.toEqual(['6', '6', '5']);
  });

  test('replaces the earlier connection of a card', async () => {
    await renderPlayer(exercise);
    connectCards('2+4', '5');
    connectCards('1+4', '5');
    expect(screen.getByTestId('right-5')).toHaveAccessibleName('5, verbunden mit 1+4');
    expect(screen.getByTestId('left-2+4')).toHaveAccessibleName('2+4');
  });
});

describe('sorting 6 items into 3 baskets at 320 × 568', () => {
  const categoryByItem = {
    Hund: 'Nomen',
    Haus: 'Nomen',
    lesen: 'Verb',
    malen: 'Verb',
    rot: 'Adjektiv',
    leise: 'Adjektiv',
  };

  beforeEach(() =>
    renderPlayer(
      createExercise({
        format: 'sorting',
        items: createItems(...Object.keys(categoryByItem)),
        categories: createItems('Nomen', 'Verb', 'Adjektiv'),
        answer: Object.entries(categoryByItem),
      }),
      { window: { width: 320, height: 568 } },
    ),
  );

  test('is solvable by tapping', async () => {
    for (let count = 0; count < 6; count += 1) {
      await pressControl(`Korb: ${categoryByItem[listValues('card')[0]]}`);
    }
    expect(await submitAnswer()).toBe(true);
  });

  test('keeps the answer while scrolling', async () => {
    await pressControl('Korb: Verb');
    fireEvent.scroll(screen.getByTestId('scroll-pane'), {
      nativeEvent: { contentOffset: { x: 0, y: 200 } },
    });
    expect(screen.getByTestId('sorted-card')).toHaveAccessibleName(/aus dem Korb Verb/);
  });

  test('puts a sorted card back on top of the stack', async () => {
    await pressControl('Korb: Verb');
    const secondCard = listValues('card');
    await pressEach(['Korb: Nomen', /aus dem Korb Verb/, /aus dem Korb Nomen/]);
    expect(listValues('card')).toEqual(secondCard);
  });
});

test('letters sound baskets from A', async () => {
  const categories = ['red', 'blue'].map((value) => ({ value, listenAudioFile: 'a.mp3' }));
  const items = createItems('Tomate', 'Meer');
  await renderPlayer(
    createExercise({
      format: 'sorting',
      items,
      categories,
      answer: [
        ['Tomate', 'red'],
        ['Meer', 'blue'],
      ],
    }),
  );
  expect(screen.getAllByRole('button', { name: /^Korb: Klang [AB]$/ })).toHaveLength(2);
});

describe('sequenceRhythm', () => {
  const pads = ['ta', 'ti'].map((value) => ({
    value,
    text: value,
    listenAudioFile: `${value}.mp3`,
  }));
  const exercise = createExercise({ format: 'sequenceRhythm', pads, answer: ['ta', 'ta', 'ti'] });

  test('plays the sound of a tapped pad', async () => {
    const { audio } = await renderPlayer(exercise);
    await pressControl('ti');
    expect(audio.playClips).toHaveBeenCalledWith([{ uri: 'ti.mp3' }]);
  });

  test('undoes the last tap', async () => {
    await renderPlayer(exercise);
    await pressEach(['ta', 'ti', 'Eins zurück', 'ta', 'ti']);
    expect(await submitAnswer()).toBe(true);
  });

  test('ignores taps once all slots are full', async () => {
    await renderPlayer(exercise);
    await pressEach(['ta', 'ta', 'ti', 'ti']);
    expect(await submitAnswer()).toBe(true);
  });
});
