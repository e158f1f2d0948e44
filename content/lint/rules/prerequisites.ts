import fs from 'node:fs';

import { attempt } from 'es-toolkit';

import { getTopicFile, identifyTopic } from '../../source/topicFiles';
import { topicSourceSchema } from '../../source/topicSource';
import { readYamlFile } from '../../source/yamlFile';
import { defineTopicRule, type LintContext } from '../rule';

/** Lists `topicId` and its direct and indirect prerequisites. */
function listReachableIds(topicId: string, topicsDirectory: string): Set<string> {
  const reachableIds = new Set([topicId]);
  for (const id of reachableIds) {
    // A missing or broken file is reported when that topic is linted.
    const [, source] = attempt(() =>
      topicSourceSchema.parse(readYamlFile(getTopicFile(topicsDirectory, id))),
    );
    source?.prerequisites.forEach((prerequisiteId) => reachableIds.add(prerequisiteId));
  }
  return reachableIds;
}

export const prerequisites = defineTopicRule(
  'prerequisites',
  ({ file, topic }, { topicsDirectory }: LintContext) => {
    function describeProblem(id: string): string | undefined {
      const prerequisiteFile = getTopicFile(topicsDirectory, id);
      if (!fs.existsSync(prerequisiteFile))
        return `There is no topic "${id}". Use an existing <subject>-<grade>-<slug>.`;
      if (identifyTopic(prerequisiteFile).grade > topic.grade)
        return `"${id}" is from a higher grade. Remove it.`;
      if (listReachableIds(id, topicsDirectory).has(topic.id))
        return `"${id}" depends on this topic. Remove one link of the cycle.`;
      return undefined;
    }

    return topic.prerequisiteIds.flatMap((id, index) => {
      const message = describeProblem(id);
      return message ? { file, path: ['prerequisites', index], message } : [];
    });
  },
);
