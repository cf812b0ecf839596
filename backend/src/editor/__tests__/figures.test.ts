import { expect, it } from 'vitest';

import { editorsServer } from './support';

const desk = editorsServer();

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
const svg = (inside: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9">${inside}</svg>`;

async function upload(body: Buffer | string, type = 'image/png') {
  const response = await fetch(`${desk.server.url}/editor/figures`, {
    method: 'POST',
    body: new Uint8Array(Buffer.from(body)),
    headers: { authorization: `Bearer ${desk.editor.token}`, 'content-type': type },
  });
  return {
    status: response.status,
    ...((await response.json()) as { id: string; mediaType: string }),
  };
}

it('goes by the bytes, and sends the figure with its pack', async () => {
  const { id: figureId, mediaType } = await upload(PNG, 'image/jpeg');
  expect(mediaType).toBe('image/png');
  await desk.addQuestion({ figureId });
  expect((await desk.pack('chapter-phy1-02')).figures).toEqual({
    [figureId]: `data:image/png;base64,${PNG.toString('base64')}`,
  });
  const drawing = `\ufeff<?xml version="1.0"?>\n${svg('<path d="M0 0h9" marker-end="url(#a)"/>')}`;
  expect((await upload(drawing)).mediaType).toBe('image/svg+xml');
});

it.each([
  ['text', 'not a picture'],
  ['a page', '<html><body/></html>'],
  ['a GIF', 'GIF89a\x01\x00\x01\x00\x00\x00\x00;'],
  ['a cut PNG', PNG.subarray(0, 10)],
  ['a huge PNG', Buffer.from(PNG).fill(0x10, 17, 19)],
  ['a cut SVG', svg('<path d="M0 0h9"/>').slice(0, -12)],
  ['a script', svg('<script>1</script>')],
  ['a handler', svg('<g onload="1"/>')],
  ['another file', svg('<image href="other.png"/>')],
  ['an outside style', svg('<style>@import "other.css";</style>')],
])('refuses %s', async (_, body) => {
  expect(await upload(body)).toMatchObject({ status: 400, errors: { figure: expect.any(String) } });
});

it('refuses more than 1 MB', async () => {
  expect((await upload(Buffer.concat([PNG, Buffer.alloc(1024 * 1024)]))).status).toBe(413);
});
