import type { adultCheck as german } from '../de/adultCheck';

export const adultCheck: typeof german = {
  title: 'Adults only',
  instruction: 'Please enter the result as a number.',
  result: 'Result',
  submit: 'Confirm',
  wrongAnswer: 'That is not correct. Here is a new question.',
  locked: 'Input is locked for a moment',
  lockCountdown_one: 'You can try again in {{count}} second.',
  lockCountdown_other: 'You can try again in {{count}} seconds.',
};
