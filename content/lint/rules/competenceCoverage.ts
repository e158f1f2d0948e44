import path from 'node:path';

import { difference } from 'es-toolkit';

import { SUBJECTS } from '@/domain/subjects';

import { listCompetenceAreas } from '../../source/curriculum';
import type { LintRule } from '../rule';

const GRADE_BANDS = [
  [1, 2],
  [3, 4],
];

export const competenceCoverage: LintRule = {
  name: 'competence-coverage',
  check: ({ packs, topicsDirectory }) =>
    SUBJECTS.flatMap((subject) =>
      GRADE_BANDS.flatMap((grades) => {
        const bandPacks = packs.filter(
          (pack) => pack.subject === subject && pack.tier === 'full' && grades.includes(pack.grade),
        );
        if (bandPacks.length < grades.length) return [];
        const coveredAreas = bandPacks.flatMap(({ topics }) =>
          topics.map(({ topic }) => topic.competenceArea),
        );
        return difference(listCompetenceAreas(subject), coveredAreas).map((area) => ({
          file: path.join(topicsDirectory, subject),
          message: `No topic of grades ${grades.join(' and ')} covers "${area}". Assign it to the topic that practises it.`,
        }));
      }),
    ),
};
