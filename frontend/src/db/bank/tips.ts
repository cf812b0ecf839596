import type { Tip } from '@medha/core/bank/pack';
import type { Typeset } from '@medha/core/text/formula';
import { formulasIn } from '@medha/core/text/markup';

import type { Reader } from '../database';
import { readPack } from './packs';
import { loadTypeset } from './questions';

export interface LoadedTips {
  tips: Tip[];
  typeset: Typeset;
}

export async function loadTips(db: Reader, packId: string): Promise<LoadedTips> {
  const tips = (await readPack(db, packId))?.tips ?? [];
  const texts = tips.flatMap((tip) => [tip.title, tip.body, tip.titleEn ?? '', tip.bodyEn ?? '']);
  return { tips, typeset: await loadTypeset(db, 'tex', texts.flatMap(formulasIn)) };
}
