import { createClassAssignment } from '@/test/classFactories';
import { TOPIC_ID } from '@/test/factories';

import { getAssignmentStatus, getTopicAssignmentState } from './classAssignments';

test.each([
  ['open', '2027-01-11', 'current'],
  ['open', '2027-01-10', 'overdue'],
  ['closed', '2027-01-10', 'closed'],
])('on 2027-01-11, an assignment that is %s and due on %s is %s', (state, dueDate, expected) => {
  expect(getAssignmentStatus(createClassAssignment({ state, dueDate }), '2027-01-11')).toBe(
    expected,
  );
});

test.each([
  [[], null],
  [['closed'], 'closed'],
  [['closed', 'open'], 'open'],
])('a topic with the assignments %j has the state %s', (states, expected) => {
  const assignments = [
    createClassAssignment({ topicId: 'german-2-nomen' }),
    ...states.map((state) => createClassAssignment({ state })),
  ];

  expect(getTopicAssignmentState(assignments, TOPIC_ID)).toBe(expected);
});
