import { formatProblems } from './formatProblems';
import { ContentError } from './problem';

/** Runs `command` with the command-line arguments and prints a `ContentError` without a stack trace. */
export async function runCommand(command: (commandArguments: string[]) => Promise<void> | void): Promise<void> {
  try {
    await command(process.argv.slice(2));
  } catch (error) {
    console.error(error instanceof ContentError ? formatProblems(error.problems) : error);
    process.exitCode = 1;
  }
}
