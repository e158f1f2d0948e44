import { type ReactElement, useState } from 'react';

import { SetPlayer } from '@/components/player/SetPlayer';
import type { Exercise } from '@/domain/content/exercise';
import { SET_SIZE } from '@/domain/progress/attempt';
import type { FlowEvent } from '@/domain/sets/exerciseFlow';
import { applySetEvent, createSet, type ExerciseSet } from '@/domain/sets/exerciseSet';
import { getRoutedExercise } from '@/domain/sets/selectExercises';
import type { TopicContent } from '@/stores/contentStore';

import { fetchTopicContent } from './galleryContent';
import { GalleryLoader } from './GalleryLoader';
import { openGalleryPage } from './galleryLocation';

interface GalleryExerciseProps {
  exerciseId: string;
  /** "help", "altRoute", "solution" or "explained". Any other value opens the task. */
  state: string | null;
  showsSpeakers: boolean;
}

interface GallerySet {
  content: TopicContent;
  initialSet: ExerciseSet;
}

/** Enough wrong answers to use up the help of any task and its alternative route. */
const MAX_WRONG_ANSWER_COUNT = 10;

function listEvents(state: string | null, exercise: Exercise): FlowEvent[] {
  switch (state) {
    case 'help':
      return exercise.helpSteps.map(() => 'helpRequested');
    case 'altRoute':
      return ['incorrect', 'incorrect'];
    case 'solution':
      return ['correct'];
    case 'explained':
      return Array<FlowEvent>(MAX_WRONG_ANSWER_COUNT).fill('incorrect');
    default:
      return [];
  }
}

/** The set continues with the exercises that follow `exerciseId` in its topic. */
async function loadGallerySet({
  exerciseId,
  state,
  showsSpeakers,
}: GalleryExerciseProps): Promise<GallerySet> {
  const [topicId = ''] = exerciseId.split('.');
  const content = await fetchTopicContent(topicId, showsSpeakers);
  const routedExercise = getRoutedExercise(content.exercises, exerciseId);
  const { exercise } = routedExercise;
  const mainIds = content.exercises.filter(({ isAltRoute }) => !isAltRoute).map(({ id }) => id);
  const laterIds = mainIds.slice(mainIds.indexOf(exerciseId) + 1);
  const set = createSet({
    id: 'gallery',
    profileId: 'gallery',
    topicId,
    difficulty: exercise.difficulty,
    assignmentId: null,
    isReview: false,
    exerciseIds: [exerciseId, ...laterIds, ...mainIds].slice(0, SET_SIZE),
    attemptId: exerciseId,
  });
  const initialSet = listEvents(state, exercise).reduce(
    (currentSet, event) => applySetEvent(currentSet, event, routedExercise, new Date()),
    set,
  );
  return { content, initialSet };
}

function GalleryPlayer({ content, initialSet }: GallerySet): ReactElement {
  const [set, setSet] = useState(initialSet);
  const openTopic = (): void => openGalleryPage('gallery', content.topic.id);
  return (
    <SetPlayer
      set={set}
      content={content}
      onChangeSet={setSet}
      onClose={openTopic}
      onFinish={openTopic}
    />
  );
}

export function GalleryExercise(props: GalleryExerciseProps): ReactElement {
  return (
    <GalleryLoader load={() => loadGallerySet(props)}>
      {(gallerySet) => <GalleryPlayer {...gallerySet} />}
    </GalleryLoader>
  );
}
