export const rewards = {
  starCount_one: '{{count}} star',
  starCount_other: '{{count}} stars',
};
