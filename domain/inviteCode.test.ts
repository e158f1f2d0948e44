import { findInviteCodeProblem, normalizeInviteCode } from './inviteCode';

test.each(['k7m4xp', ' K7M 4XP\n', 'k7m-4xp', 'K7M–4XP'])('normalises %j', (typedCode) => {
  expect(normalizeInviteCode(typedCode)).toBe('K7M4XP');
});

test.each([
  ['k7m-4xp', null],
  ['K7M4X', 'length'],
  ['K7M4XPA', 'length'],
  ['K7M4X0', 'alphabet'],
  ['k7m4xi', 'alphabet'],
])('finds in %s the problem %s', (typedCode, problem) => {
  expect(findInviteCodeProblem(typedCode)).toBe(problem);
});
