import { formatProblems } from './formatProblems';
import { ContentError } from './problem';

/** Its message is the command's synopsis. */
export class UsageError extends Error {}

/** Runs `command` with the command-line arguments and prints expected errors without a stack trace. */
export async function runCommand(
  command: (commandArguments: string[]) => Promise<void> | void,
): Promise<void> {
  try {
    await command(process.argv.slice(2));
  } catch (error) {
    if (error instanceof ContentError) console.error(formatProblems(error.problems));
    else if (error instanceof UsageError) console.error(`Usage: ${error.message}`);
    else console.error(error);
    process.exitCode = 1;
  }
}
