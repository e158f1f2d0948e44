import { isEqual, range } from 'es-toolkit';

import { TOPIC_COUNTS } from '../../source/curriculum';
import { definePackRule } from '../rule';

export const topicOrder = definePackRule('topic-order', ({ subject, tier, topics }) => {
  const topicCount = TOPIC_COUNTS[subject].full;
  const orders = topics.map(({ topic }) => topic.order);
  if (tier === 'free' || isEqual(orders, range(1, topicCount + 1))) return [];
  return [
    `The topics have the orders [${orders.join(', ')}]. Write ${topicCount} topics, ordered 1 to ${topicCount}.`,
  ];
});
