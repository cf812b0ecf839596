import { randomUUID } from 'node:crypto';

import { pastPaper, wholeQuestion } from '../../testing/editorRecords';
import { pathWith, sample } from '../../testing/openApi';

const QUESTION = 'phy1-02-q0';
const HOLE = '"<hole>"';
const json = JSON.stringify;
const many = (item) => `[${Array(Math.floor(900_000 / (item.length + 1))).fill(item)}]`;

/** JSON that no field takes. */
const NEVER_VALID = {
  nul: json('a\0b'),
  'nested lists': '['.repeat(100_000) + ']'.repeat(100_000),
  'nested objects': '{"a":'.repeat(20_000) + '1' + '}'.repeat(20_000),
  'half a million items': many('0'),
  'many empty objects': many('{}'),
  prototype: '{"__proto__":{"isEditor":true}}',
};
const NUMBERS = ['-1', '0.5', '2147483648', '9007199254740991', '-9007199254740991', '1e999'];
const TEXTS = ['', ' ', "%_\\'", 'constructor', '0000-01-01', '9999-12-31', '1_a', '9'.repeat(30)];
const TIMES = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '9999-12-31T23:59:59-23:59'];

/** JSON that a field may take or refuse, but must survive. */
function doubtful(usual) {
  const mistyped = ['null', '[]', '{}', typeof usual === 'string' ? '1' : '"a"'];
  if (typeof usual === 'number') return [...mistyped, ...NUMBERS];
  if (typeof usual !== 'string') return mistyped;
  const texts = Date.parse(usual) > 0 && usual.endsWith('Z') ? TIMES : TEXTS.slice(0, 4);
  return [...mistyped, ...[...texts, 'a\ud800', 'a'.repeat(500_000)].map((text) => json(text))];
}

/** Values that get a body past its checks and as far as the database, by field name. */
const usualValues = () => ({
  ...{ ...wholeQuestion(), ...pastPaper({ unit: randomUUID().slice(0, 6) }) },
  ...{ id: randomUUID(), email: `${randomUUID()}@example.com`, subjectId: 'physics', revision: 1 },
  ...{ startAt: new Date(Date.now() + 3_600_000).toISOString(), markPerQ: 1, negativeMark: 0 },
  questionIds: [QUESTION],
});

function usualBody(schema) {
  const usual = usualValues();
  const fits = (name) => schema.properties[name].enum?.includes(usual[name]) ?? name in usual;
  const body = sample(schema, QUESTION);
  for (const name of Object.keys(schema.properties ?? {})) {
    if (fits(name)) body[name] = usual[name];
    else if (!schema.required?.includes(name)) delete body[name];
  }
  return body;
}

/** Each part of a value, with the path to it and a copy of the whole that has a hole there. */
function* partsOf(value, at = '') {
  yield { at, usual: value, holed: JSON.parse(HOLE) };
  if (typeof value !== 'object') return;
  for (const [key, child] of Object.entries(value)) {
    for (const part of partsOf(child, `${at}.${key}`)) {
      const copy = Array.isArray(value) ? [...value] : { ...value };
      yield { ...part, holed: Object.assign(copy, { [key]: part.holed }) };
    }
  }
}

function* bodies(schema) {
  yield { name: 'usual', body: json(usualBody(schema)) };
  for (const body of ['', '{', 'null', '"a"']) yield { name: body, body, isInvalid: body === '{' };
  yield { name: 'not JSON', body: '<a/>', type: 'text/xml', isInvalid: true };
  for (const { at, usual, holed } of partsOf({
    ...sample(schema, QUESTION),
    ...usualBody(schema),
  })) {
    const field = at.split('.')[1];
    const filled = (value) =>
      json(field ? { ...usualBody(schema), [field]: holed[field] } : holed).replace(HOLE, value);
    for (const [name, value] of Object.entries(NEVER_VALID)) {
      if (name === 'nul' || typeof usual === 'object') {
        yield { name: `${at} ${name}`, body: filled(value), isInvalid: true };
      }
    }
    for (const value of doubtful(usual)) {
      yield { name: `${at} ${value.slice(0, 30)}`, body: filled(value) };
    }
  }
}

/** Requests to one route, each wrong in one place. `isInvalid` ones must be refused. */
export function* hostileRequests(route, ids) {
  const { method, parameters = [], requestBody } = route;
  const schema = requestBody?.content['application/json']?.schema;
  const path = pathWith(route, ids);
  const query = parameters
    .filter((each) => each.in === 'query' && each.required)
    .map(({ name, schema }) => [name, sample(schema, QUESTION)]);
  const url = `${path}?${new URLSearchParams(query)}`;

  for (const { name, in: place } of parameters) {
    const others = new URLSearchParams(query.filter(([other]) => other !== name));
    const invalid = ['a%00b', 'a'.repeat(20_000)];
    const texts = [...NUMBERS, ...TEXTS, ...TIMES].map(encodeURIComponent);
    for (const value of [...invalid, ...texts, '%ff', `a&${name}=b`]) {
      const inPath = { path: route.path.replace(`{${name}}`, value) };
      yield {
        name: `${name}=${value.slice(0, 30)}`,
        url:
          place === 'path'
            ? `${pathWith(inPath, ids)}?${others}`
            : `${path}?${others}&${name}=${value}`,
        body: schema && json(usualBody(schema)),
        isInvalid: invalid.includes(value),
      };
    }
  }
  if (method === 'GET') return yield { name: 'usual', url };
  yield { name: 'a declared gigabyte', url, body: '{', length: 2 ** 30, isInvalid: true };
  if (schema) for (const each of bodies(schema)) yield { url, ...each };
  else for (const body of ['', '\0', NEVER_VALID['nested lists']]) yield { name: 'raw', url, body };
}
