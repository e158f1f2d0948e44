import fc from 'fast-check';

import { createProgress, createSetAttempts, createTopic } from '@/test/factories';

import { SUBJECTS } from '../subjects';
import { updatePlan } from './dailyPlan';
import { getCardKey } from './planCard';

const TODAY = '2027-01-11';
const TOPICS = [
  createTopic({ id: 'mathematics-1-base' }),
  ...SUBJECTS.flatMap((subject) => [
    createTopic({
      id: `${subject}-2-a`,
      prerequisiteIds: subject === 'mathematics' ? ['mathematics-1-base'] : [],
    }),
    createTopic({ id: `${subject}-2-b`, order: 2 }),
  ]),
];
const TOPIC_IDS = TOPICS.map(({ id }) => id);
const DUE_SETS = SUBJECTS.map((subject) => createSetAttempts({ topicId: `${subject}-2-b` }));

function createAssignment(topicId, dueDay = 15) {
  return {
    id: `homework-${topicId}`,
    topicId,
    difficulty: 1,
    dueAt: `2027-01-${dueDay}T22:59:59.999Z`,
  };
}

function createInput({ sets = [], assignments = [], ...overrides } = {}) {
  return {
    today: TODAY,
    grade: 2,
    topics: TOPICS,
    playableTopicIds: new Set(TOPIC_IDS),
    progress: createProgress(...sets),
    classLinks: [{ membershipId: 'membership-1', assignments }],
    ...overrides,
  };
}

function finishToday(topicId, fields = {}) {
  return createSetAttempts({ topicId, localDate: TODAY, ...fields });
}

/** Updates one plan with each input in turn and describes its cards. */
function listCards(...inputOptions) {
  const plan = inputOptions.reduce(
    (current, options) => updatePlan(current, createInput(options)),
    null,
  );
  return plan.cards.map(({ source, topicId }) => `${source} ${topicId}`);
}

test('offers a new profile 4 new topics', () => {
  expect(listCards({})).toEqual([
    'new mathematics-2-a',
    'new german-2-a',
    'new generalStudies-2-a',
    'new english-2-a',
  ]);
});

test('orders assignments by due date, then reviews, foundations and new topics', () => {
  const cards = listCards({
    assignments: [createAssignment('art-2-b', 20), createAssignment('music-2-b', 12)],
    sets: [createSetAttempts({ topicId: 'mathematics-2-a' })],
  });
  expect(cards.slice(0, 5)).toEqual([
    'assignment music-2-b',
    'assignment art-2-b',
    'review mathematics-2-a',
    'foundation mathematics-1-base',
    'new german-2-a',
  ]);
});

test('omits a prerequisite with a mastery of 60', () => {
  const cards = listCards({
    assignments: [createAssignment('mathematics-2-a')],
    sets: [finishToday('mathematics-1-base', { correctCount: 3 })],
  });
  expect(cards).not.toContain('foundation mathematics-1-base');
});

test('starts new topics with the least recently practised subject', () => {
  const sets = SUBJECTS.map((subject, index) =>
    createSetAttempts({ topicId: `${subject}-2-a`, localDate: `2027-01-0${9 - index}` }).slice(
      0,
      1,
    ),
  );
  expect(listCards({ sets })[0]).toBe('new religionEthics-2-a');
});

test('does not postpone a subject whose last set is dated a year ahead', () => {
  const sets = [createSetAttempts({ topicId: 'mathematics-1-base', localDate: '2028-01-11' })];
  expect(updatePlan(null, createInput({ sets })).cards).toContainEqual({
    source: 'new',
    topicId: 'mathematics-2-a',
  });
});

test('skips practice topics that are not playable', () => {
  expect(listCards({ sets: DUE_SETS, playableTopicIds: new Set(['art-2-a']) })).toEqual([
    'new art-2-a',
  ]);
});

test('plans an assignment whose topic is locked', () => {
  expect(
    listCards({ assignments: [createAssignment('art-2-b')], playableTopicIds: new Set() }),
  ).toEqual(['assignment art-2-b']);
});

test('does not refill a finished card', () => {
  expect(listCards({}, { sets: [finishToday('mathematics-2-a')] })).toEqual(listCards({}));
});

test('rebuilds on the next day', () => {
  expect(listCards({}, { sets: [finishToday('german-2-a')], today: '2027-01-12' })[0]).toBe(
    'review german-2-a',
  );
});

test('rebuilds around the finished cards when the grade changes', () => {
  expect(listCards({}, { sets: [finishToday('german-2-a')], grade: 1 })).toEqual([
    'new german-2-a',
    'new mathematics-1-base',
  ]);
});

test('rebuilds when a pack makes more topics playable', () => {
  expect(listCards({ playableTopicIds: new Set() }, {})).toHaveLength(4);
});

test('replaces the practice card of a newly assigned topic', () => {
  const cards = listCards({}, { assignments: [createAssignment('german-2-a')] });
  expect(cards.filter((card) => card.endsWith('german-2-a'))).toEqual(['assignment german-2-a']);
});

test('removes an incomplete assignment when it closes', () => {
  expect(listCards({ assignments: [createAssignment('art-2-b')] }, {})).not.toContain(
    'assignment art-2-b',
  );
});

describe('a finished assignment', () => {
  const assignments = [createAssignment('art-2-b')];
  const sets = [finishToday('art-2-b', { assignmentId: 'homework-art-2-b' })];

  test('stays when it closes', () => {
    expect(listCards({ assignments }, { sets })).toContain('assignment art-2-b');
  });

  test('leaves when the class is unlinked', () => {
    expect(listCards({ assignments }, { sets, classLinks: [] })).not.toContain(
      'assignment art-2-b',
    );
  });
});

describe('at 8 cards, a new assignment', () => {
  const assignments = [createAssignment('art-2-a')];
  const fullPlan = listCards({ sets: DUE_SETS });

  test('replaces the last card', () => {
    expect(listCards({ sets: DUE_SETS }, { sets: DUE_SETS, assignments })).toEqual([
      'assignment art-2-a',
      ...fullPlan.slice(0, 7),
    ]);
  });

  test('replaces a finished card first', () => {
    const sets = [...DUE_SETS, finishToday('art-2-b')];
    expect(listCards({ sets: DUE_SETS }, { sets, assignments })).toEqual([
      'assignment art-2-a',
      ...fullPlan.slice(1),
    ]);
  });
});

describe('after any sequence of inputs', () => {
  const inputs = fc
    .record({
      due: fc.subarray(TOPIC_IDS),
      finished: fc.subarray(TOPIC_IDS),
      assigned: fc.subarray(TOPIC_IDS),
      playable: fc.subarray(TOPIC_IDS),
    })
    .map(({ due, finished, assigned, playable }) =>
      createInput({
        sets: [
          ...due.map((topicId) => createSetAttempts({ topicId })),
          ...finished.map((topicId) =>
            finishToday(topicId, { assignmentId: `homework-${topicId}` }),
          ),
        ],
        assignments: assigned.map((topicId) => createAssignment(topicId)),
        playableTopicIds: new Set(playable),
      }),
    );

  function checkPlans(assertPlan) {
    const property = fc.property(fc.array(inputs, { minLength: 1, maxLength: 3 }), (sequence) => {
      assertPlan(
        sequence.reduce((plan, input) => updatePlan(plan, input), null),
        sequence.at(-1),
      );
    });
    fc.assert(property, { seed: 1 });
  }

  test('the plan has at most 8 cards', () => {
    checkPlans(({ cards }) => expect(cards.length).toBeLessThanOrEqual(8));
  });

  test('no card occurs twice', () => {
    checkPlans(({ cards }) => expect(new Set(cards.map(getCardKey)).size).toBe(cards.length));
  });

  test('a repeated update changes nothing', () => {
    checkPlans((plan, input) => expect(updatePlan(plan, input)).toEqual(plan));
  });
});
