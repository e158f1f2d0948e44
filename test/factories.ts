import { applyAttempts, EMPTY_PROGRESS } from '@/domain/progress/progress';

let idCount = 0;

/** Ids have the server's length and ascend in the order of their creation. */
export function createTestId() {
  idCount += 1;
  return String(idCount).padStart(21, '0');
}

export const TOPIC_ID = 'mathematics-2-plus';

export function createTopic(overrides = {}) {
  const { id = TOPIC_ID, tier = 'free' } = overrides;
  const [subject, grade] = id.split('-');
  return {
    id,
    packId: `${subject}-${grade}-${tier}`,
    subject,
    grade: Number(grade),
    tier,
    title: 'Plus bis 100',
    order: 1,
    prerequisiteIds: [],
    competenceArea: 'Zahl und Operation',
    picture: 'abacus',
    isPlayableWithoutSpeech: true,
    ...overrides,
  };
}

export function createItems(...values) {
  return values.map((value) => ({ value, text: value }));
}

/** By default "7 + 5" with the options 11, 12 and 13. */
export function createExercise(overrides = {}) {
  return {
    id: `${TOPIC_ID}.exercise-1`,
    topicId: TOPIC_ID,
    format: 'singleChoice',
    difficulty: 1,
    isAltRoute: false,
    prompt: 'Wie viel ist 7 + 5?',
    audioFile: null,
    options: createItems('11', '12', '13'),
    answer: '12',
    helpSteps: ['Wie viel fehlt bis 10?', 'Zerlege die 5 in 3 und 2.'],
    helpAudioFiles: [],
    solutionPath: ['Rechne erst bis 10.', 'Dann kommt der Rest dazu.'],
    solutionAudioFiles: [],
    altRouteExerciseId: null,
    ...overrides,
  };
}

export function createAttempt(overrides = {}) {
  const { localDate = '2027-01-04', topicId = TOPIC_ID } = overrides;
  return {
    id: createTestId(),
    profileId: 'profile-1',
    exerciseId: `${topicId}.exercise-1`,
    topicId,
    setId: createTestId(),
    setIndex: 0,
    assignmentId: null,
    isReview: false,
    correct: true,
    helpStepsUsed: 0,
    usedAltRoute: false,
    at: `${localDate}T10:00:00.000Z`,
    localDate,
    ...overrides,
  };
}

/** The 5 attempts of a finished set. The first `correctCount` are correct. */
export function createSetAttempts({ correctCount = 5, ...overrides } = {}) {
  const setId = createTestId();
  return [0, 1, 2, 3, 4].map((setIndex) =>
    createAttempt({
      setId,
      setIndex,
      exerciseId: `${overrides.topicId ?? TOPIC_ID}.exercise-${setIndex + 1}`,
      correct: setIndex < correctCount,
      ...overrides,
    }),
  );
}

export function createProgress(...attemptLists) {
  return applyAttempts(EMPTY_PROGRESS, attemptLists.flat());
}

export function createProfileSettings(overrides = {}) {
  return {
    pseudonym: 'swift-fox',
    avatarId: 'fox',
    grade: 2,
    defaultDifficulty: 1,
    calmMode: false,
    readAloud: false,
    ...overrides,
  };
}
