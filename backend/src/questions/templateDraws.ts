import { randomInt, randomUUID } from 'node:crypto';

import { templates } from '@medha/content/templates/index';
import type { Instance, Template } from '@medha/content/templates/kit/template';
import { MODEL_WRITTEN } from '@medha/core/questions/question';
import { seededRandom } from '@medha/core/random';

import { gistHash, type QuestionInput } from './save';

/** A template that gives nothing fresh in this many draws has run out. */
const DRAWS_PER_TRY = [4, 60];
const secretSeed = (): number => randomInt(2 ** 31);

/**
 * Every possible instance belongs to one use for good, two in three to tournaments. So the generator
 * can never show a candidate a tournament's question, nor use up the fresh ones.
 */
export type Use = 'tournament' | 'generator';
const useOf = (gist: string): Use =>
  Buffer.from(gist, 'base64url')[0]! % 3 ? 'tournament' : 'generator';

export type DrawnQuestion = Omit<QuestionInput, 'status'>;

export interface DrawRequest {
  use: Use;
  chapterIds: string[];
  count: number;
  /** Templates of this difficulty are tried first. */
  difficulty?: string;
  /** Of these gists, the ones that must not be drawn again. */
  taken(gists: string[]): Promise<Set<string>>;
}

/** Instances from as many different templates as possible. Fewer than asked if they have run out. */
export async function drawFromTemplates({
  use,
  chapterIds,
  count,
  difficulty,
  taken,
}: DrawRequest): Promise<DrawnQuestion[]> {
  const queue = seededRandom(secretSeed())
    .shuffle(templates.filter(({ chapterId }) => chapterIds.includes(chapterId)))
    .sort((a, b) => Number(b.difficulty === difficulty) - Number(a.difficulty === difficulty));
  const drawn: DrawnQuestion[] = [];
  const usedTopics = new Set<string>();

  async function freshInstance(template: Template): Promise<Instance | undefined> {
    const isNewTopic = (topic: string): boolean => !usedTopics.has(`${template.id} ${topic}`);
    for (const length of DRAWS_PER_TRY) {
      const candidates = Array.from({ length }, () => template.draw(secretSeed()))
        .map((instance) => ({ instance, gist: gistHash(instance) }))
        .filter(({ instance, gist }) => useOf(gist) === use && instance.topics.every(isNewTopic));
      const seen = await taken(candidates.map(({ gist }) => gist));
      const fresh = candidates.find(({ gist }) => !seen.has(gist));
      if (fresh) return fresh.instance;
    }
    return undefined;
  }

  for (let template = queue.shift(); template && drawn.length < count; template = queue.shift()) {
    const fresh = await freshInstance(template);
    if (!fresh) continue;
    const { topics, ...content } = fresh;
    for (const topic of topics) usedTopics.add(`${template.id} ${topic}`);
    drawn.push({ ...content, id: randomUUID(), credit: MODEL_WRITTEN });
    queue.push(template);
  }
  return drawn;
}
