import { applyFinishedSet, getNextReviewDate, isReviewDue } from './review';

const REVIEW_SET = { isReview: true, correctCount: 4, localDate: '2027-03-01' };

function createState(reviewStage, reviewedDate = '2027-01-01') {
  return { reviewStage, reviewedDate };
}

test.each([
  [1, '2027-01-02'],
  [2, '2027-01-04'],
  [3, '2027-01-08'],
  [4, '2027-01-17'],
  [5, '2027-02-05'],
])('schedules stage %i of 1 January for %s', (stage, date) => {
  expect(getNextReviewDate(createState(stage))).toBe(date);
});

test.each([
  [2, 4, 3],
  [5, 5, 5],
  [3, 3, 2],
  [1, 0, 1],
])('moves stage %i with %i correct answers to %i', (stage, correctCount, nextStage) => {
  expect(applyFinishedSet(createState(stage), { ...REVIEW_SET, correctCount })).toEqual(
    createState(nextStage, '2027-03-01'),
  );
});

test('keeps the schedule after free practice', () => {
  expect(applyFinishedSet(createState(2), { ...REVIEW_SET, isReview: false })).toEqual(
    createState(2),
  );
});

test('moves the stage at most once a day', () => {
  expect(applyFinishedSet(createState(2, '2027-03-01'), REVIEW_SET).reviewStage).toBe(2);
});

test.each([
  ['2027-01-03', false],
  ['2027-01-04', true],
  ['2026-12-31', false],
])('reports stage 2 of 1 January on %s as due: %s', (today, isDue) => {
  expect(isReviewDue(createState(2), today)).toBe(isDue);
});

test('does not let a set dated in the future postpone the review', () => {
  expect(isReviewDue(createState(1, '2035-06-01'), '2027-01-04')).toBe(true);
});
