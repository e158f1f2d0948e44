import { minBy } from 'es-toolkit';
import type { z } from 'zod';

import { ContentError, extendLocation, type SourceLocation } from './problem';

type Issue = z.core.$ZodIssue;

function isTypeMismatch(issue: Issue): boolean {
  return issue.code === 'invalid_type' && issue.path.length === 0;
}

/** Replaces a union's issue by the issues of the branch that the author most likely meant. */
function resolveUnion(issue: Issue): Issue[] {
  if (issue.code !== 'invalid_union') return [issue];
  const branches = issue.errors.map((issues) => issues.flatMap(resolveUnion));
  const candidates = branches.filter((issues) => !issues.some(isTypeMismatch));
  const closestBranch = isUnquotedText(issue.input)
    ? branches[0]
    : (minBy(candidates, (issues) => issues.length) ?? branches[0]);
  return (
    closestBranch?.map((inner) => ({ ...inner, path: [...issue.path, ...inner.path] })) ?? [issue]
  );
}

/** YAML reads `Tipp: Zähle` as a mapping with one key, which does not look like a field name. */
function isUnquotedText(value: unknown): boolean {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return false;
  const keys = Object.keys(value);
  return keys.length === 1 && !/^[a-z][A-Za-z]*$/.test(keys.join());
}

function describeTypeMismatch(expected: string, input: unknown): string {
  if (input === undefined) return 'is missing. Add it.';
  if (input === null) return 'is empty. Give it a value, and quote one that starts with "#".';
  const description = `must be of type ${expected}, not ${JSON.stringify(input).slice(0, 60)}.`;
  return expected === 'string' ? `${description} Put the text in quotes.` : description;
}

function describeIssue(issue: Issue): string {
  switch (issue.code) {
    case 'invalid_type':
      return describeTypeMismatch(issue.expected, issue.input);
    case 'unrecognized_keys':
      return `has the unknown field "${issue.keys.join('", "')}". Remove it, or quote the text that it belongs to.`;
    default:
      return `is invalid. ${issue.message.slice(0, 400)}.`;
  }
}

/** Parses `value`, or throws a `ContentError` with one readable problem per schema issue. */
export function parseWithSchema<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  location: SourceLocation,
): Output {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  throw new ContentError(
    result.error.issues.flatMap(resolveUnion).map((issue) => ({
      ...extendLocation(location, issue.path),
      rule: 'schema',
      message: `${issue.path.join('.') || 'The entry'} ${describeIssue(issue)}`,
    })),
  );
}
