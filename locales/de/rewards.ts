export const rewards = {
  starCount_one: '{{count}} Stern',
  starCount_other: '{{count}} Sterne',
};
