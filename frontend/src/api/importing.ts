import type {
  ImportDetail,
  ImportSummary,
  PreviewPage,
  RowGroup,
} from '@medha/core/importing/preview';
import type { RowChoices, SavePlan } from '@medha/core/importing/schemas';

import { http } from './client';

/** A large file on mobile data, or a large bank's export, takes minutes. */
const TRANSFER_MS = 10 * 60 * 1000;

const at = (id: string): string => `/editor/imports/${id}`;

export const EXPORTS = {
  bank: { path: '/editor/exports/bank', name: 'medha-bank.json' },
  drafts: { path: '/editor/exports/drafts', name: 'medha-drafts.xlsx' },
} as const;

export const importApi = {
  list: async (): Promise<ImportSummary[]> => (await http.get('/editor/imports')).data.imports,
  detail: async (id: string): Promise<ImportDetail> => (await http.get(at(id))).data,
  rows: async (
    id: string,
    params: RowChoices & { after?: number; group?: RowGroup },
  ): Promise<PreviewPage> => (await http.get(`${at(id)}/rows`, { params })).data,
  async start(name: string, content: string | ArrayBuffer): Promise<string> {
    const headers = { 'Content-Type': 'application/octet-stream' };
    return (
      await http.post('/editor/imports', content, {
        params: { name },
        headers,
        timeout: TRANSFER_MS,
      })
    ).data.id;
  },
  save: (id: string, plan: SavePlan): Promise<unknown> => http.post(`${at(id)}/save`, plan),
  publish: (id: string, paperId: string): Promise<unknown> =>
    http.post(`${at(id)}/papers/${paperId}/publish`, {}),
  undo: (id: string): Promise<unknown> => http.post(`${at(id)}/undo`, {}),
  discard: (id: string): Promise<unknown> => http.delete(at(id)),
  exported: async (kind: keyof typeof EXPORTS): Promise<ArrayBuffer> =>
    (await http.get(EXPORTS[kind].path, { responseType: 'arraybuffer', timeout: TRANSFER_MS }))
      .data,
};
