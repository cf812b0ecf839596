import { afterAll, beforeAll } from 'vitest';

import { wholeQuestion } from '../../testing/editorRecords';
import {
  startTestServer,
  type Caller,
  type TestServer,
  type TestUser,
} from '../../testing/testServer';

export function editorsServer() {
  const desk = {
    server: undefined as unknown as TestServer,
    editor: undefined as unknown as TestUser,
    call: ((...request) => desk.editor.call(...request)) as Caller,
    async addQuestion(changes: object = {}): Promise<{ id: string; revision: number }> {
      const { status, body } = await desk.call('POST', '/editor/questions', wholeQuestion(changes));
      if (status !== 201) throw new Error(JSON.stringify(body));
      return body;
    },
    /** Reads a record, and saves it again with these changes. */
    async change(path: string, changes: object) {
      return desk.call('PUT', path, { ...(await desk.call('GET', path)).body, ...changes });
    },
    pack: async (id: string) => (await desk.server.call('GET', `/packs/${id}`)).body,
  };
  beforeAll(async () => {
    desk.server = await startTestServer();
    desk.editor = await desk.server.signUp({ isEditor: true });
  });
  afterAll(() => desk.server.close());
  return desk;
}
