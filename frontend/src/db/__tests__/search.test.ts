import { installPack } from '../bank/packs';
import { storeBundle } from '../bank/questions';
import { searchQuestions } from '../bank/search';
import { emptyDatabase, pack, question } from './fixtures';

const HELD = [
  question('time', { text: 'কোন সম\u09dfে বেগ ৯.৮ হবে?' }),
  question('apart', { text: 'Which law is second?' }),
  question('phrase', { text: 'Newton’s second law' }),
];

test.each([
  ['সম\u09af\u09bcে', ['time']],
  ['ক\u09c7\u09beন', ['time']],
  ['ক\u09be\u09c7ন 9.8।', ['time']],
  ["NEWTON'S", ['phrase']],
  ['second law', ['phrase', 'apart']],
  ['%', []],
  [' ? ', []],
  ['private', []],
])('searching for %j finds %j', async (typed, found) => {
  const db = await emptyDatabase();
  const text = 'private';
  const outsidePacks = pack([
    question('mistake', { text }),
    question('generated', { text, source: 'ai' }),
    question('unreleased', { text, correctIndex: null as never }),
  ]);
  await db.write(async (tx) => {
    await installPack(tx, pack(HELD), 0);
    await storeBundle(tx, outsidePacks);
  });
  const { hits } = await searchQuestions(db, typed);
  expect(hits.map(({ questionId }) => questionId)).toEqual(found);
});
