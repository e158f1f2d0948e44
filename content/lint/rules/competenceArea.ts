import { listCompetenceAreas } from '../../source/curriculum';
import { defineTopicRule } from '../rule';

export const competenceArea = defineTopicRule('competence-area', ({ file, topic }) => {
  const areas = listCompetenceAreas(topic.subject);
  if (areas.includes(topic.competenceArea)) return [];
  return [
    {
      file,
      path: ['competenceArea'],
      message: `Unknown area "${topic.competenceArea}". Use one of: ${areas.join('; ')}.`,
    },
  ];
});
