import type { progress as german } from '../de/progress';

export const progress: typeof german = {
  title: 'Progress',
  summary_zero: 'Mastery and weekly practice',
  summary_one: '{{count}} topic to review',
  summary_other: '{{count}} topics to review',
  empty: {
    action: 'Practise now',
    title: 'No practice yet',
    description:
      'After the first exercises you will see what your child has mastered and what is up for review.',
  },
  week: 'This week',
  previousWeek_one: 'Last week: {{count}} exercise',
  previousWeek_other: 'Last week: {{count}} exercises',
  exerciseCount_one: '{{count}} exercise',
  exerciseCount_other: '{{count}} exercises',
  bySubject: 'Mastery by subject',
  notPracticed: 'not practised',
  practicedCount: '{{current}} of {{total}} topics practised',
  access: { locked: 'In the full version', downloadNeeded: 'Download needed' },
  masteryExplanation:
    'Mastery shows the last 10 exercises of a topic. Solved alone counts in full, solved with help counts half.',
  reviews: {
    title: 'Due for review',
    none: 'No review is due today.',
    due: 'Review due',
    scheduled_one: 'Review tomorrow',
    scheduled_other: 'Review in {{count}} days',
  },
  advice: {
    title: 'Where you can help',
    none: 'Your child is managing well alone at the moment. Try asking them to explain a task to you.',
    introduction:
      'Your child has often needed Ulla’s help with “{{title}}” lately. The easy level or a round together can make it click.',
    tip: 'Ulla’s tip',
    mathematics: 'Lay out a task with pasta, coins or building blocks.',
    german: 'Take turns reading aloud and say hard words syllable by syllable.',
    generalStudies: 'Look for the topic in everyday life and let your child guess first.',
    english: 'Listen to the words together and repeat them.',
    music: 'Listen to the examples twice and clap or hum along.',
    art: 'Try out a task with paint and paper.',
    physicalEducation: 'Act out the movement or the rule together.',
    religionEthics: 'Read a story aloud and let your child retell it.',
  },
};
