import path from 'node:path';

import { attempt, memoize, uniq } from 'es-toolkit';
import { optimize } from 'svgo';

import { listFigures, listTopicPictureUses } from '../../build/exerciseAssets';
import { findPictureFile, getViewBoxSize, wrapDrawing } from '../../source/pictures';
import type { Finding } from '../../source/problem';
import { readTextFile } from '../../source/yamlFile';
import { defineTopicRule } from '../rule';

/** Features that react-native-svg draws differently on each platform, or that load or run something. */
const UNSUPPORTED_PATTERN = /<(style|filter|mask|use|image|script|foreignObject)\b/;

const checkSvg = memoize((svg: string): string[] => {
  const [error] = attempt<unknown, Error>(() => optimize(svg, { plugins: [] }));
  if (error) return [`The SVG is not well-formed (${error.message}). Correct the XML.`];
  if (/\b(NaN|undefined|Infinity)\b/.test(svg))
    return ['The SVG contains NaN, undefined or Infinity. Correct the computed value.'];
  const [, element] = UNSUPPORTED_PATTERN.exec(svg) ?? [];
  return element
    ? [`The SVG uses <${element}>. Use plain shapes with presentation attributes.`]
    : [];
});

function checkPictureFile(file: string): Finding[] {
  const svg = readTextFile(file);
  const size = getViewBoxSize(svg);
  const isDiagram = path.basename(path.dirname(file)) === 'diagrams';
  const hasValidSize = size !== undefined && (isDiagram || size.width === size.height);
  const messages = hasValidSize ? checkSvg(svg) : ['Give the picture a square viewBox.'];
  return messages.map((message) => ({ file, line: 1, message }));
}

export const validSvg = defineTopicRule('valid-svg', (topic) => [
  ...uniq(listTopicPictureUses(topic).map(({ pictureId }) => pictureId))
    .flatMap((pictureId) => findPictureFile(pictureId) ?? [])
    .flatMap(checkPictureFile),
  ...topic.tasks.flatMap(({ exercise, location }) =>
    listFigures(exercise)
      .flatMap((figure) => (figure.type === 'drawing' ? checkSvg(wrapDrawing(figure)) : []))
      .map((message) => ({ ...location, message })),
  ),
]);
