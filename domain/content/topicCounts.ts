import type { Topic } from './pack';

export function countTopics(topics: Topic[]): { free: number; total: number } {
  return { free: topics.filter(({ tier }) => tier === 'free').length, total: topics.length };
}
