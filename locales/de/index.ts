export { common } from './common';
export { rewards } from './rewards';
