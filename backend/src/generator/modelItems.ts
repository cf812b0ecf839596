import { formulasOf, questionIdentity, textsOf } from '@medha/core/questions/question';
import type { Wording } from '@medha/core/questions/question';
import { questionContentSchema } from '@medha/core/questions/rules';
import * as z from 'zod';

import type { Db } from '../db/database';
import { typesetAll } from '../questions/typesetting';

/** What the model is asked for. Whether it kept to this is checked item by item. */
export const modelItemSchema = z.object({
  text: z.string(),
  options: z.array(z.string()).length(4),
  // Before the key, so that the model works the answer out and only then names it.
  explanation: z.string(),
  correctIndex: z.int().min(0).max(3),
});

type Item = z.infer<typeof modelItemSchema>;

/** In JSON, `\frac`, `\times` or `\nu` with one backslash is a control character and some letters. */
const hasBrokenEscape = (item: Wording): boolean =>
  textsOf(item).some((text) => /(?!\n)[\p{Cc}\p{Cs}]/u.test(text)) ||
  textsOf(item).some((text) => text.split('$').some((part, at) => at % 2 && part.includes('\n')));

/** Drops what breaks a question's rules, repeats an earlier item or has a formula that cannot be drawn. */
export async function validItems(db: Db, items: unknown[]): Promise<Item[]> {
  const distinct = new Map<string, Item>();
  for (const item of items) {
    const shaped = modelItemSchema.safeParse(item).data;
    const clean =
      shaped && !hasBrokenEscape(shaped) && questionContentSchema.safeParse(shaped).data;
    if (clean && !distinct.has(questionIdentity(clean)))
      distinct.set(questionIdentity(clean), clean);
  }
  const { problems } = await typesetAll(db, [...distinct.values()].flatMap(formulasOf));
  return [...distinct.values()].filter(
    (item) => !formulasOf(item).some((tex) => problems.has(tex)),
  );
}
