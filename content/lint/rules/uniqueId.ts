import { defineTaskRule } from '../rule';

export const uniqueId = defineTaskRule('unique-id', (task, { tasks }) =>
  tasks.find(({ id }) => id === task.id) === task
    ? []
    : [`The id "${task.id}" occurs twice in this topic. Rename one.`],
);
