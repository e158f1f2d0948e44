import { compileTestExercises } from '@/test/contentFixtures';

import { describeQuestion } from './describeExercise';

describe('describeQuestion', () => {
  test('describes sound cards by their sound, without labels, help or solution', () => {
    const { tasks, clips } = compileTestExercises([
      {
        prompt: 'Welcher Ton ist tief?',
        correct: { label: 'tiefer Ton', listen: { instrument: 'piano', notes: 'C3' } },
        wrong: [{ label: 'hoher Ton', listen: { instrument: 'piano', notes: 'C6' } }],
      },
    ]);

    expect(describeQuestion(tasks[0].exercise, clips)).toEqual([
      'singleChoice d1: Welcher Ton ist tief?',
      'a) {hear piano C3}  b) {hear piano C6}',
    ]);
  });
});
