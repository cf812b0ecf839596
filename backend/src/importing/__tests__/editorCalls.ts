import { isWorking } from '@medha/core/importing/preview';
import { expect, vi } from 'vitest';

/** The import routes as one editor calls them. */
export async function editorOf(server) {
  const editor = await server.signUp({ isEditor: true });
  const authorization = `Bearer ${editor.token}`;
  const settled = (id) =>
    vi.waitFor(
      async () => {
        const { body } = await editor.call('GET', `/editor/imports/${id}`);
        expect(isWorking(body.state)).toBe(false);
        return body;
      },
      { timeout: 50_000, interval: 20 },
    );
  const act = async (id, action, body?) => {
    expect((await editor.call('POST', `/editor/imports/${id}/${action}`, body)).status).toBe(202);
    return settled(id);
  };
  const upload = async (body, name = 'pasted.txt') => {
    const response = await fetch(`${server.url}/editor/imports?name=${name}`, {
      method: 'POST',
      headers: { authorization },
      body,
    });
    return settled((await response.json()).id);
  };
  return {
    call: editor.call,
    settled,
    upload,
    save: (id, plan = {}) => act(id, 'save', plan),
    undo: (id) => act(id, 'undo'),
    add: async (body, plan = {}, name?) => act((await upload(body, name)).id, 'save', plan),
    rows: async (id, query = '') =>
      (await editor.call('GET', `/editor/imports/${id}/rows?${query}`)).body,
    publish: (id, paperId) =>
      editor.call('POST', `/editor/imports/${id}/papers/${paperId}/publish`),
    download: async (path) =>
      Buffer.from(
        await (await fetch(server.url + path, { headers: { authorization } })).arrayBuffer(),
      ),
  };
}
