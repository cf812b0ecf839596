import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import {
  completion,
  completionOf,
  modelItem,
  startModelServer,
  type ModelServer,
} from '../../testing/modelServer';
import { startTestServer, type TestServer, type TestUser } from '../../testing/testServer';

let model: ModelServer;
let server: TestServer;
let user: TestUser;
const five = [1, 2, 3, 4, 5].map((n) => modelItem(n));

beforeAll(async () => {
  vi.stubEnv('OPENAI_API_KEY', 'someone-elses-key');
  model = await startModelServer();
  server = await startTestServer({ env: { ...model.env, LOG_LEVEL: 'silent' } });
});
afterAll(async () => {
  model.close();
  await server.close();
});
beforeEach(async () => {
  user = await server.signUp();
  model.requests = [];
  model.reply = () => completionOf(five);
});

const generate = (count = 5, as = user) =>
  as.call('POST', '/ai/generate', { chapterId: 'phy1-02', difficulty: 'hard', count });
const setsLeft = async (as = user) => (await as.call('GET', '/ai/status')).body.setsLeft;

test('the model is asked for structured output, with no key from the environment', async () => {
  const { body } = await generate();
  expect(body.set).toMatchObject({ fromTemplates: false, difficulty: 'hard' });
  expect(body.questions).toMatchObject(five.map(() => ({ source: 'ai', difficulty: 'hard' })));
  expect(body.formulas).toHaveProperty(['1 + 1']);
  expect(model.requests).toMatchObject([
    {
      url: '/v1/chat/completions',
      authorization: 'Bearer unused',
      body: {
        model: 'local',
        response_format: {
          type: 'json_schema',
          json_schema: { schema: { required: ['questions'] } },
        },
      },
    },
  ]);
});

test.each([
  ['three options', modelItem(9, { options: ['1', '2', '3'] })],
  ['an empty option', modelItem(9, { options: ['1', '2', '3', ' '] })],
  ['a repeated option', modelItem(9, { options: ['1', '2', '3', '3 '] })],
  ['a key out of range', modelItem(9, { correctIndex: 4 })],
  ['no explanation', modelItem(9, { explanation: '' })],
  ['a formula that does not parse', modelItem(9, { explanation: '$\\frac{1}$' })],
  ['a backslash that JSON took', modelItem(9, { explanation: '$\frac{1}{2}$' })],
  ['a Greek nu that became a new line', modelItem(9, { explanation: '$E = h\nu$' })],
  ['the first one’s words', modelItem(1)],
  ['nothing in it', null],
])('an item with %s is dropped', async (_name, bad) => {
  model.reply = () => completionOf([five[0], bad, five[1], five[2]]);
  const { body } = await generate(6);
  expect(body.questions.map(({ text }: { text: string }) => text).sort()).toEqual(
    [1, 2, 3].map((n) => `Generated sum ${n}: $${n} + 1$?`),
  );
});

test.each([
  ['fewer than half', completionOf(five.slice(0, 2))],
  ['cut-off JSON', completion(JSON.stringify({ questions: five }).slice(0, -30), 'length')],
  ['prose', completion('Here are your questions!')],
  ['no choices', { body: {} }],
  [
    'a 500',
    { status: 500, body: { error: { code: 500, message: 'failed', type: 'server_error' } } },
  ],
  [
    'a loading model',
    {
      status: 503,
      body: { error: { code: 503, message: 'Loading model', type: 'unavailable_error' } },
    },
  ],
  ['a redirect', { status: 307, headers: { location: '/elsewhere' }, body: {} }],
])('a reply of %s fails, and costs no set', async (_name, reply) => {
  model.reply = () => reply;
  expect(await generate()).toMatchObject({
    status: 502,
    body: { detail: "Couldn't create questions, try again" },
  });
  expect(model.requests).toHaveLength(1);
  expect(await setsLeft()).toBe(3);
});

test('a full queue refuses at once, and the rest are served', async () => {
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  model.reply = () => held.then(() => completionOf(five));
  const crowd = await Promise.all(Array.from({ length: 11 }, () => server.signUp()));
  const replies = crowd.map((each) => generate(5, each));
  expect((await Promise.race(replies)).body.code).toBe('generator-busy');
  release();
  expect((await Promise.all(replies)).filter(({ status }) => status === 200)).toHaveLength(10);
});

test('a model that never answers times out, and costs no set', async () => {
  const impatient = await startTestServer({
    env: { ...model.env, AI_TIMEOUT_SECONDS: '1', LOG_LEVEL: 'silent' },
  });
  onTestFinished(() => impatient.close());
  model.reply = () => new Promise(() => {});
  const waiting = await impatient.signUp();
  expect((await generate(5, waiting)).status).toBe(502);
  expect(await setsLeft(waiting)).toBe(3);
});
