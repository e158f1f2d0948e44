export type YamlPath = readonly PropertyKey[];

export interface SourceLocation {
  /** A file, or the directory of a pack. */
  file: string;
  /** The YAML node in `file`; resolved to a line when `line` is not given. */
  path?: YamlPath;
  line?: number;
  /** Without the topic id. */
  exerciseId?: string;
}

export interface Finding extends SourceLocation {
  /** Says what is wrong and how to repair it. */
  message: string;
}

export interface Problem extends Finding {
  rule: string;
}

/** A fault in the content, as opposed to one in the pipeline. */
export class ContentError extends Error {
  readonly problems: Problem[];

  constructor(problems: Problem[]) {
    super(problems.map(({ file, message }) => `${file}: ${message}`).join('\n'));
    this.problems = problems;
  }
}

export function extendLocation(location: SourceLocation, path: YamlPath): SourceLocation {
  return { ...location, path: [...(location.path ?? []), ...path] };
}

/** Returns the problems of a `ContentError`; any other error is attributed to `rule` at `location`. */
export function convertToProblems(
  error: unknown,
  rule: string,
  location: SourceLocation,
): Problem[] {
  if (error instanceof ContentError) return error.problems;
  return [{ ...location, rule, message: error instanceof Error ? error.message : String(error) }];
}
