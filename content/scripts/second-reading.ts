// The blind check of the starter bank: see content/README.md.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readBank } from '../src/bank';
import { KEY_LETTERS } from '../src/format';

const [command, argument = ''] = process.argv.slice(2);
const { questions } = readBank(path.join(import.meta.dirname, '..'));
const keyOf = ({ correctIndex }: { correctIndex: number }): string => KEY_LETTERS[correctIndex]!;

if (command === 'paper' || command === 'solved') {
  for (const question of questions.filter(({ id }) => new RegExp(`^(${argument})`).test(id))) {
    const { id, text, options, figure, explanation, detail } = question;
    console.log(`[${id}] ${text}${figure ? ` (figure: ${figure})` : ''}`);
    console.log(options.map((option, at) => `${KEY_LETTERS[at]}) ${option}`).join('  '));
    if (command === 'solved') console.log(`=> ${keyOf(question)}. ${explanation}\n${detail ?? ''}`);
  }
} else if (command === 'mark') {
  const answers = [...readFileSync(argument, 'utf8').matchAll(/^(\S+) +(\S+)/gm)];
  const differing = answers.flatMap(([, id, letters]) => {
    const question = questions.find((it) => it.id === id);
    const key = question ? keyOf(question) : 'unknown id';
    return key === letters ? [] : [`${id}: read as ${letters}, key ${key}`];
  });
  console.log([...differing, `${differing.length} of ${answers.length} differ`].join('\n'));
} else {
  console.error('Usage: second-reading paper|solved ID_PREFIX, or second-reading mark FILE');
  process.exitCode = 2;
}
