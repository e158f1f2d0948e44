import { advanceSet, applySetEvent, getCurrentExerciseId } from '@/domain/sets/exerciseSet';
import { getRoutedExercise } from '@/domain/sets/selectExercises';
import { openSet } from '@/stores/practice/openSet';

import { TOPIC_ID } from './factories';

export async function openTestSet(
  { stores, services },
  { profileId, topicId = TOPIC_ID, assignmentId = null },
) {
  const content = await stores.content.loadTopic(topicId);
  const practice = stores.profiles.getPracticeStore(profileId).getState();
  return openSet({ profileId, topicId, assignmentId, difficulty: 1 }, content, practice, services);
}

/** Opens or resumes a set and saves it after each flow event, as the player does. */
export async function playEvents({ stores, services }, request, events, onSaved) {
  let set = await openTestSet({ stores, services }, request);
  const { exercises } = await stores.content.loadTopic(set.topicId);
  for (const event of events) {
    set = advanceSet(set, services.createId());
    const routedExercise = getRoutedExercise(exercises, getCurrentExerciseId(set));
    set = applySetEvent(set, event, routedExercise, services.getCurrentTime());
    await stores.profiles.getPracticeStore(set.profileId).saveSet(set);
    onSaved?.(set);
  }
  return set;
}
