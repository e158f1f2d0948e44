import path from 'node:path';

import { z } from 'zod';

import { type Subject, subjectSchema, type Tier } from '@/domain/subjects';

import { parseWithSchema } from './parseWithSchema';
import { CONTENT_DIRECTORY } from './topicFiles';
import { readYamlFile } from './yamlFile';

/** Topics per grade. The free pack holds the first ones, the full pack all of them. */
export const TOPIC_COUNTS: Record<Subject, Record<Tier, number>> = {
  mathematics: { free: 3, full: 12 },
  german: { free: 3, full: 12 },
  generalStudies: { free: 3, full: 10 },
  english: { free: 2, full: 6 },
  music: { free: 2, full: 5 },
  art: { free: 2, full: 5 },
  physicalEducation: { free: 2, full: 5 },
  religionEthics: { free: 2, full: 5 },
};

const competenceAreasSchema = z.record(subjectSchema, z.array(z.string()));

export function listCompetenceAreas(subject: Subject): string[] {
  const file = path.join(CONTENT_DIRECTORY, 'competenceAreas.yaml');
  return parseWithSchema(competenceAreasSchema, readYamlFile(file), { file })[subject];
}
