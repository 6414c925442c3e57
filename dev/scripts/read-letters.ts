import { readFile } from 'node:fs/promises';

import { runProgram } from '@pencilled/server/program';
import { SetupError } from '@pencilled/server/settings';

import { chooseModel } from '../server/choose-model';
import { readLetterLine } from './letter-lines';

async function readLines(path: string | undefined): Promise<string[]> {
  if (!path) throw new SetupError('Usage: npm run -s read-letters -- LETTERS.jsonl');
  const bytes = await readFile(path).catch(() => {
    throw new SetupError(`Cannot read ${path}.`);
  });
  return new TextDecoder().decode(bytes).split('\n');
}

await runProgram(async () => {
  const lines = await readLines(process.argv[2]);
  const { model } = chooseModel();
  for (const [index, line] of lines.entries()) {
    if (!line.trim()) continue;
    const outcome = await readLetterLine(line, model);
    if (outcome.kind === 'read') {
      console.log(JSON.stringify(outcome.result));
    } else {
      console.error(`Line ${index + 1}: ${outcome.problem}`);
      process.exitCode = 1;
    }
  }
});
