import fs from 'node:fs';

import { memoize } from 'es-toolkit';
import { type Document, isNode, parseDocument, visit } from 'yaml';

import { readCachedText } from './cache';
import { ContentError, type YamlPath } from './problem';

const PARSER_SOURCE = fs.readFileSync(__filename, 'utf8');

/** "+3", "1." and "007" would lose characters as numbers, so they stay text. */
const LOSSY_NUMBER_PATTERN = /^\+|\.$|^0\d/;

const parseText = memoize((text: string): Document => parseDocument(text, { prettyErrors: false }));

function getLine(text: string, offset: number): number {
  return text.slice(0, offset).split('\n').length;
}

/** Reads UTF-8 text without its byte-order mark, with LF line ends and ordinary spaces, in NFC. */
export function readTextFile(file: string): string {
  const text = new TextDecoder()
    .decode(fs.readFileSync(file))
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00A0\u202F]/g, ' ')
    .normalize('NFC');
  const invalidOffset = text.search(/[\uFFFD\0]/);
  if (invalidOffset >= 0) {
    const line = getLine(text, invalidOffset);
    throw new ContentError([
      { rule: 'encoding', file, line, message: 'The file is not UTF-8. Save it as UTF-8.' },
    ]);
  }
  return text;
}

function parseYaml(file: string, text: string): unknown {
  const document = parseText(text);
  // Later syntax errors mostly follow from the first ones.
  const errors = [...document.errors, ...document.warnings].slice(0, 8).map(({ pos, message }) => ({
    offset: pos[0],
    message: `${message}. Check the indentation, and quote text that contains ": " or starts with a symbol.`,
  }));
  visit(document, {
    Alias(_, node) {
      if (node.resolve(document)) return;
      errors.push({ offset: node.range?.[0] ?? 0, message: 'Quote text that starts with "*".' });
    },
    Scalar(_, node) {
      const [offset = 0, endOffset = 0] = node.range ?? [];
      if (typeof node.value === 'number' && LOSSY_NUMBER_PATTERN.test(node.source ?? ''))
        node.value = node.source;
      if (node.type === 'PLAIN' && /^\d,\d+( |, )/.test(text.slice(endOffset - 1, endOffset + 8))) {
        errors.push({
          offset,
          message: 'A decimal comma inside […] or {…} splits the text. Quote the text.',
        });
      }
    },
  });
  if (errors.length === 0) return document.toJS();
  throw new ContentError(
    errors.map(({ offset, message }) => ({
      rule: 'yaml-syntax',
      file,
      line: getLine(text, offset),
      message,
    })),
  );
}

/** Parsing dominates the time of a build, so its result is cached by file content. */
export function readYamlFile(file: string): unknown {
  const text = readTextFile(file);
  return JSON.parse(
    readCachedText('yaml', PARSER_SOURCE + text, () => JSON.stringify(parseYaml(file, text))),
  );
}

/** Returns the line of the node at `path`, or of its nearest existing ancestor. */
export function findYamlLine(file: string, path: YamlPath): number {
  const text = readTextFile(file);
  for (let length = path.length; length > 0; length -= 1) {
    const node = parseText(text).getIn(path.slice(0, length), true);
    if (isNode(node) && node.range) return getLine(text, node.range[0]);
  }
  return 1;
}
