import { act, render } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DOUBLE_TAP_INTERVAL_MS, SetPlayer } from '@/components/player/SetPlayer';
import { ServicesContext } from '@/context/AppContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { createSet } from '@/domain/sets/exerciseSet';

import { createTopic } from './factories';
import { pressControl } from './renderApp';
import { createTestServices } from './testServices';

function StatefulPlayer({ initialSet, ...playerProps }) {
  const [set, setSet] = useState(initialSet);
  return <SetPlayer set={set} onChangeSet={setSet} {...playerProps} />;
}

/** Plays `exercise` without a profile. Every audio file that it names is on the device. */
export async function renderPlayer(
  exercise,
  {
    altRoute = null,
    attemptId = 'attempt-1',
    services = createTestServices(),
    getAudioSource = (uri) => ({ uri }),
    window = {},
    ...playerProps
  } = {},
) {
  await act(async () =>
    Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1, ...window } }),
  );
  const topic = createTopic();
  const exercises = altRoute
    ? [{ ...exercise, altRouteExerciseId: altRoute.id }, altRoute]
    : [exercise];
  const initialSet = createSet({
    id: 'set-1',
    profileId: 'profile-1',
    topicId: topic.id,
    difficulty: 1,
    assignmentId: null,
    isReview: false,
    exerciseIds: Array(5).fill(exercise.id),
    attemptId,
  });
  render(
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <ThemeProvider>
          <StatefulPlayer
            initialSet={initialSet}
            content={{ topic, exercises, pictures: {}, getAudioSource }}
            onClose={jest.fn()}
            onFinish={jest.fn()}
            {...playerProps}
          />
        </ThemeProvider>
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  await act(async () => {});
  return services;
}

/** Presses a footer button and waits until a next press counts. Needs Jest's fake timers. */
export async function pressPlayerButton(name) {
  await pressControl(name);
  await act(async () => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));
}

export async function submitChoice(optionName) {
  await pressControl(optionName, 'radio');
  await pressPlayerButton('Fertig');
}
