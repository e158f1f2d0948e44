import fs from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { labelSchema } from '@/domain/figures/fields';
import { diagramRegionSchema } from '@/domain/figures/pictureFigures';

import { GERMANY_MAP_ID, getGermanyMap } from './germanyMap';
import { parseWithSchema } from './parseWithSchema';
import { getViewBoxSize } from './pictures';
import { readTextFile, readYamlFile } from './yamlFile';

const diagramFileSchema = z.strictObject({
  label: labelSchema,
  regions: z.array(diagramRegionSchema).default([]),
});

type Diagram = z.infer<typeof diagramFileSchema> & { width: number; height: number };

export function loadDiagram(contentDirectory: string, diagramId: string): Diagram {
  if (diagramId === GERMANY_MAP_ID) return getGermanyMap().diagram;
  const basePath = path.join(contentDirectory, 'diagrams', diagramId);
  const [svgFile, yamlFile] = [`${basePath}.svg`, `${basePath}.yaml`];
  if (!fs.existsSync(svgFile) || !fs.existsSync(yamlFile)) {
    throw new Error(
      `Unknown diagram "${diagramId}". Add content/diagrams/${diagramId}.svg and .yaml.`,
    );
  }
  const size = getViewBoxSize(readTextFile(svgFile));
  if (!size) throw new Error(`content/diagrams/${diagramId}.svg has no viewBox. Add one.`);
  return {
    ...parseWithSchema(diagramFileSchema, readYamlFile(yamlFile), { file: yamlFile }),
    ...size,
  };
}
