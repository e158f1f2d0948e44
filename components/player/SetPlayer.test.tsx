import { act, screen, within } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { AccessibilityInfo, AppState } from 'react-native';

import { createDeviceAudioOutput } from '@/services/audio/deviceAudioOutput';
import { createExercise, createItems } from '@/test/factories';
import { pressControl } from '@/test/renderApp';
import { pressPlayerButton, renderPlayer, submitChoice } from '@/test/renderPlayer';
import { createTestServices } from '@/test/testServices';

function createSpokenItems(...values) {
  return createItems(...values).map((item) => ({ ...item, audioFile: `${item.value}.mp3` }));
}

const exercise = createExercise({
  audioFile: 'prompt.mp3',
  options: createSpokenItems('11', '12'),
  helpAudioFiles: ['help-1.mp3', 'help-2.mp3'],
  solutionAudioFiles: ['step-1.mp3', 'step-2.mp3'],
});

const altRoute = createExercise({
  id: 'alt',
  prompt: 'Wie viel fehlt von 7 bis 10?',
  audioFile: 'alt.mp3',
  options: createSpokenItems('3', '4'),
  answer: '3',
  helpSteps: ['Zähle von 7 weiter.'],
});

async function submitChoices(...optionNames) {
  for (const optionName of optionNames) await submitChoice(optionName);
}

describe('flow', () => {
  test('disables submit while the answer is incomplete', async () => {
    await renderPlayer(exercise);
    expect(screen.getByRole('button', { name: 'Fertig' })).toBeDisabled();
  });

  test('clears a wrong selection', async () => {
    await renderPlayer(exercise);
    await submitChoice('11');
    expect(screen.getByRole('radio', { name: '11' })).not.toBeChecked();
  });

  test('announces a new help step', async () => {
    await renderPlayer(exercise);
    await pressPlayerButton('Hilfe');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Wie viel fehlt bis 10?',
    );
  });

  test('responds to a wrong answer when no help step is left', async () => {
    await renderPlayer(exercise, { altRoute });
    await pressPlayerButton('Hilfe');
    await pressPlayerButton('Hilfe');
    await submitChoice('11');
    expect(screen.getByText('Schauen wir es uns zusammen an.')).toBeOnTheScreen();
  });

  test('shows the original task with its key after the alternative route', async () => {
    await renderPlayer(exercise, { altRoute });
    await submitChoices('11', '11', '3');
    expect(screen.getByText('Wie viel ist 7 + 5?')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '12' })).toBeOnTheScreen();
  });

  test('awards 1 star after the alternative route', async () => {
    await renderPlayer(exercise, { altRoute });
    await submitChoices('11', '11', '3');
    expect(screen.getAllByTestId('earned-star')).toHaveLength(1);
  });

  test('explains the solution without mentioning stars when all help is used up', async () => {
    await renderPlayer(exercise, { altRoute });
    await submitChoices('11', '11', '4', '4');
    expect(screen.getByRole('heading', { name: 'Ich zeige dir den Weg.' })).toBeOnTheScreen();
    expect(screen.queryByText(/Stern/)).toBeNull();
  });

  test('keeps three help steps and the options scrollable at width 320 with 200% text', async () => {
    const helpSteps = ['Erstens.', 'Zweitens.', 'Drittens.'];
    await renderPlayer(
      createExercise({
        helpSteps,
        options: createItems('Sachunterricht', 'Sport'),
        answer: 'Sport',
      }),
      { window: { width: 320, height: 568, fontScale: 2 } },
    );
    for (let count = 0; count < 3; count += 1) await pressPlayerButton('Hilfe');
    const pane = within(screen.getByTestId('scroll-pane'));
    expect(pane.getAllByText(/tens\.$/)).toHaveLength(3);
    expect(pane.getByText('Sachunterricht')).not.toHaveProp('numberOfLines');
  });
});

describe('audio', () => {
  const listPlayedClips = (audio) =>
    audio.playClips.mock.calls.map(([clips]) => clips.map((clip) => clip.uri ?? clip.text));

  const BUTTONS_LINE =
    'Die Glühbirne gibt dir Tipps. Bist du fertig, tippe auf den Haken. Los geht’s!';
  const sortingExercise = createExercise({
    format: 'sorting',
    audioFile: 'prompt.mp3',
    items: exercise.options,
    categories: createItems('gerade', 'ungerade'),
    answer: [
      ['11', 'ungerade'],
      ['12', 'gerade'],
    ],
  });
  const getTopCardFile = () =>
    `${screen.getByTestId(/^card-/).props.testID.replace('card-', '')}.mp3`;

  test('hides all speakers of the options when one clip is missing', async () => {
    await renderPlayer(exercise, { getAudioSource: (uri) => (uri === '12.mp3' ? { uri } : null) });
    expect(screen.queryByRole('button', { name: 'Vorlesen: 12' })).toBeNull();
  });

  test('explains sorting and reads its first card', async () => {
    const { audio } = await renderPlayer(sortingExercise, { isReadAloud: true });
    expect(listPlayedClips(audio)).toEqual([
      [
        BUTTONS_LINE,
        'prompt.mp3',
        'Tippe auf den Korb, in den die Karte gehört.',
        getTopCardFile(),
      ],
    ]);
  });

  test('reads the next card after one is sorted', async () => {
    const { audio } = await renderPlayer(sortingExercise, { isReadAloud: true });
    await pressControl('Korb: gerade');
    expect(listPlayedClips(audio).at(-1)).toEqual([getTopCardFile()]);
  });

  test('explains the buttons only in the first task of a set', async () => {
    const { audio } = await renderPlayer(exercise, { isReadAloud: true });
    await submitChoice('12');
    await pressPlayerButton('Weiter');
    expect(listPlayedClips(audio).at(-1)).toEqual(['prompt.mp3']);
  });

  test('hides the speakers of clips that are not on the device', async () => {
    await renderPlayer(exercise, { getAudioSource: () => null });
    expect(screen.queryAllByRole('button', { name: /vorlesen/i })).toEqual([]);
  });

  test('plays nothing by itself without read-aloud', async () => {
    const { audio } = await renderPlayer(exercise);
    await submitChoices('11', '12');
    expect(audio.playClips).not.toHaveBeenCalled();
  });

  test('reads an option aloud without selecting it', async () => {
    const { audio } = await renderPlayer(exercise);
    await pressControl('Vorlesen: 11');
    expect(listPlayedClips(audio)).toEqual([['11.mp3']]);
    expect(screen.getByRole('radio', { name: '11' })).not.toBeChecked();
  });

  test("plays the task's own sound after the prompt", async () => {
    const { audio } = await renderPlayer(
      { ...exercise, format: 'listenAndChoose', listenAudioFile: 'sound.mp3' },
      { isReadAloud: true },
    );
    expect(listPlayedClips(audio)).toEqual([[BUTTONS_LINE, 'prompt.mp3', 'sound.mp3']]);
  });

  test('reads prompt, tapped options, help, alternative route and solution to a non-reader', async () => {
    const { audio } = await renderPlayer(exercise, { altRoute, isReadAloud: true });
    await submitChoices('11', '11', '3');
    expect(listPlayedClips(audio)).toEqual([
      [BUTTONS_LINE, 'prompt.mp3'],
      ['11.mp3'],
      ['Schauen wir es uns zusammen an.', 'help-1.mp3'],
      ['11.mp3'],
      ['Wir gehen erst einen kleinen Schritt.', 'alt.mp3'],
      ['3.mp3'],
      [
        'Du hast einen Weg gefunden!',
        'prompt.mp3',
        'step-1.mp3',
        'step-2.mp3',
        'Mit dem Pfeil geht es weiter.',
      ],
    ]);
  });

  test('stops playback in the background', async () => {
    AppState.addEventListener.mockClear();
    const { audio } = await renderPlayer(exercise, { isReadAloud: true });
    AppState.currentState = 'background';
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );
    AppState.currentState = 'active';
    expect(audio.stopPlayback).toHaveBeenCalledTimes(1);
  });

  test('plays nothing after leaving while a twice-requested clip is loading', async () => {
    const onClipStart = jest.fn();
    createAudioPlayer.mockImplementation(() => {
      let loadTimeout;
      return {
        addListener: () => ({ remove: jest.fn() }),
        play: () => (loadTimeout = setTimeout(onClipStart, 500)),
        pause: () => clearTimeout(loadTimeout),
        remove: jest.fn(),
        release: jest.fn(),
      };
    });
    await renderPlayer(exercise, {
      services: createTestServices({ audio: createDeviceAudioOutput(1) }),
    });
    await pressControl('Aufgabe vorlesen');
    await pressControl('Aufgabe vorlesen');
    await act(async () => jest.advanceTimersByTime(100));
    screen.unmount();
    jest.advanceTimersByTime(1000);
    expect(createAudioPlayer).toHaveBeenCalledTimes(2);
    expect(onClipStart).not.toHaveBeenCalled();
  });
});
