import type { Difficulty, QuestionContent, Wording } from '@medha/core/questions/question';

/** One text for both languages, or a Bangla and an English one. */
export type Words = string | readonly [bn: string, en: string];

export const inBangla = (words: Words): string => (typeof words === 'string' ? words : words[0]);
export const inEnglish = (words: Words): string => (typeof words === 'string' ? words : words[1]);

/** Builds a text in each language, from parts picked with `say`. */
export function inBoth(build: (say: (words: Words) => string) => string): Words {
  const [bn, en] = [build(inBangla), build(inEnglish)];
  return bn === en ? bn : [bn, en];
}

export interface TemplateHeading {
  /** Starts with the chapter's id. Part of stored question ids, so it never changes. */
  id: string;
  chapterId: string;
  difficulty: Difficulty;
}

export interface Instance extends QuestionContent {
  templateId: string;
  chapterId: string;
  /** What it asks about. Two instances on one topic would give each other away. */
  topics: string[];
}

export interface Template extends TemplateHeading {
  kind: 'calculation' | 'facts';
  draw(seed: number): Instance;
}

export interface Prose {
  text: Words;
  explanation: Words;
  detail?: Words;
  shortcut?: Words;
}

export function assembleInstance(
  { id, chapterId, difficulty }: TemplateHeading,
  parts: Prose & { options: Words[]; correctIndex: number; topics: string[] },
): Instance {
  const wording = (say: (words: Words) => string): Wording => ({
    text: say(parts.text).normalize(),
    options: parts.options.map((option) => say(option).normalize()),
    explanation: say(parts.explanation).normalize(),
    ...(parts.detail && { detail: say(parts.detail).normalize() }),
    ...(parts.shortcut && { shortcut: say(parts.shortcut).normalize() }),
  });
  return {
    templateId: id,
    chapterId,
    difficulty,
    correctIndex: parts.correctIndex,
    topics: parts.topics,
    ...wording(inBangla),
    ...(typeof parts.text !== 'string' && { en: wording(inEnglish) }),
  };
}

/** The same for two instances that ask the same thing, whatever their wrong options. */
export const instanceIdentity = (question: QuestionContent): string =>
  `${question.text}\n${question.options[question.correctIndex]}`;

/** The first of each text, in both languages. */
export function distinctWords(all: readonly Words[]): Words[] {
  return all.filter(
    (words, at) =>
      at ===
      all.findIndex((it) => inBangla(it) === inBangla(words) || inEnglish(it) === inEnglish(words)),
  );
}
