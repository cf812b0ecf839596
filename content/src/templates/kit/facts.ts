import { OPTION_COUNT } from '@medha/core/questions/question';
import { seededRandom, type Random } from '@medha/core/random';

import {
  assembleInstance,
  distinctWords,
  inBangla,
  inBoth,
  type Instance,
  type Template,
  type TemplateHeading,
  type Words,
} from './template';

/**
 * `why` teaches the fact. Without `wrong`, the other rows' facts are the wrong options, so each of
 * them must be plainly false for this term.
 */
export type FactRow = readonly [term: Words, fact: Words, why: Words, wrong?: readonly Words[]];

interface FactTable extends TemplateHeading {
  /** Asks for the fact of `{term}`. */
  ask: Words;
  /** Asks for the term of `{fact}`. Only for tables where no other row's term would also do. */
  askBack?: Words;
  /** A short sentence that joins `{term}` and `{fact}`. `{filled}` is the term with the fact in its blank. */
  statement: Words;
  rows: readonly FactRow[];
}

const WRONG_COUNT = OPTION_COUNT - 1;
const NUMERALS = ['i', 'ii', 'iii'];
const STATEMENT_OPTIONS: Words[] = [
  ['i ও ii', 'i and ii'],
  ['i ও iii', 'i and iii'],
  ['ii ও iii', 'ii and iii'],
  ['i, ii ও iii', 'i, ii and iii'],
];

const fill = (pattern: Words, term: Words, fact: Words): Words =>
  inBoth((say) =>
    say(pattern).replace(/\{(term|fact|filled)\}/g, (slot) =>
      slot === '{filled}'
        ? say(term).replace('___', () => `**${say(fact)}**`)
        : say(slot === '{term}' ? term : fact),
    ),
  );

const lines = (all: Words[]): Words => inBoth((say) => all.map(say).join('\n'));

const rowsUnlike = (table: FactTable, [, fact]: FactRow): FactRow[] =>
  table.rows.filter(([, other]) => inBangla(other) !== inBangla(fact));

const wrongFacts = (table: FactTable, row: FactRow): readonly Words[] =>
  row[3] ?? distinctWords(rowsUnlike(table, row).map(([, fact]) => fact));

const taught = (table: FactTable, [term, fact, why]: FactRow): Words =>
  inBoth((say) => `${say(fill(table.statement, term, fact))} ${say(why)}`);

function askOneRow(table: FactTable, random: Random, backwards?: Words): Instance {
  const row = random.oneOf(table.rows);
  const [term, fact] = row;
  const right = backwards ? term : fact;
  const wrong = backwards ? rowsUnlike(table, row).map(([other]) => other) : wrongFacts(table, row);
  const options = random.shuffle([right, ...random.sample(wrong, WRONG_COUNT)]);
  const rowsBehindWrongOptions = options.flatMap((option) => {
    const other = table.rows.find((it) => it[backwards ? 0 : 1] === option);
    return other && option !== right ? [fill(table.statement, other[0], other[1])] : [];
  });
  return assembleInstance(table, {
    text: fill(backwards ?? table.ask, term, fact),
    options,
    correctIndex: options.indexOf(right),
    explanation: taught(table, row),
    ...(rowsBehindWrongOptions.length > 0 && {
      detail: lines([taught(table, row), ...rowsBehindWrongOptions]),
    }),
    topics: [inBangla(term)],
  });
}

/** Three statements, at most one of them false. A table gives thousands of these. */
function askStatements(table: FactTable, random: Random): Instance {
  const rows = random.sample(table.rows, NUMERALS.length);
  const correctIndex = random.int(0, OPTION_COUNT - 1);
  const falseAt = NUMERALS.length - 1 - correctIndex;
  const numbered = (all: Words[]): Words[] =>
    all.map((words, at) => inBoth((say) => `${NUMERALS[at]}. ${say(words)}`));
  const statements = rows.map((row, at) =>
    fill(table.statement, row[0], at === falseAt ? random.oneOf(wrongFacts(table, row)) : row[1]),
  );
  // A Bangla or English grammar table has one language only.
  const language = (words: readonly [string, string]): Words =>
    typeof table.ask !== 'string' ? words : words[/[\u0980-\u09ff]/.test(table.ask) ? 0 : 1];
  const falseRow = rows[falseAt];
  const solution = lines(numbered(rows.map((row) => taught(table, row))));
  return assembleInstance(table, {
    text: lines([...numbered(statements), language(['নিচের কোনটি সঠিক?', 'Which are correct?'])]),
    options: STATEMENT_OPTIONS.map((option) => language(option as [string, string])),
    correctIndex,
    explanation: falseRow
      ? lines([
          language([`${NUMERALS[falseAt]} ভুল।`, `Statement ${NUMERALS[falseAt]} is false.`]),
          taught(table, falseRow),
        ])
      : lines([language(['তিনটিই সঠিক।', 'All three are true.']), solution]),
    ...(falseRow && { detail: solution }),
    topics: rows.map(([term]) => inBangla(term)),
  });
}

export function facts(table: FactTable): Template {
  const { id, chapterId, difficulty } = table;
  return {
    id,
    chapterId,
    difficulty,
    kind: 'facts',
    draw(seed) {
      const random = seededRandom(seed);
      const form = random.int(1, 8);
      if (form === 1) return askStatements(table, random);
      return askOneRow(table, random, form <= 4 ? table.askBack : undefined);
    },
  };
}
