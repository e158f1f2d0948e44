import { compileTopicsOrThrow } from '../build/compileTopic';
import { runCommand, UsageError } from '../source/runCommand';
import { writeContactSheets } from './contactSheets';

void runCommand(async ([topicsPath, outputDirectory]) => {
  if (!topicsPath || !outputDirectory)
    throw new UsageError(
      'npm run content:pictures -- <topic file or directory> <output directory>',
    );
  const files = await writeContactSheets(compileTopicsOrThrow(topicsPath), outputDirectory);
  console.log(files.join('\n'));
});
