export { common } from './common';
export { rewards } from './rewards';
export { onboarding } from './onboarding';
export { adultCheck } from './adultCheck';
export { pseudonyms } from './pseudonyms';
export { profiles } from './profiles';
export { child } from './child';
