import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { questionIdentity, type QuestionContent } from '@medha/core/questions/question';
import { questionContentSchema } from '@medha/core/questions/rules';
import { cleanText } from '@medha/core/text/normalise';
import { load } from 'js-yaml';
import * as z from 'zod';

import { KEY_LETTERS, questionsFile, subjectsFile, tipsFile } from './format';
import { templates } from './templates';
import type { Template } from './templates/kit/template';

const PER_TEMPLATE = 5;
const MAX_DRAWS = 200;

export interface BankQuestion extends QuestionContent {
  id: string;
  chapterId: string;
  /** A file name in `figures/`. */
  figure?: string;
  templateId?: string;
}

export interface BankTip {
  id: string;
  chapterId: string;
  title: string;
  body: string;
  titleEn: string;
  bodyEn: string;
}

export interface Bank {
  subjects: z.infer<typeof subjectsFile>;
  questions: BankQuestion[];
  tips: BankTip[];
}

function parse<T>(schema: z.core.$ZodType<T>, value: unknown, where: string): T {
  const result = z.safeParse(schema, value);
  if (!result.success) throw new Error(`${where}\n${z.prettifyError(result.error)}`);
  return result.data;
}

const readYaml = <T>(schema: z.core.$ZodType<T>, file: string): T =>
  parse(schema, load(readFileSync(file, 'utf8'), { filename: file }), file);

const yamlFilesIn = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.yaml'))
    .sort()
    .map((name) => path.join(folder, name));

function writtenQuestions(file: string): BankQuestion[] {
  return readYaml(questionsFile, file).map(({ id, answer, figure, en, ...wording }) => {
    const content = {
      ...wording,
      correctIndex: KEY_LETTERS.indexOf(answer),
      ...(en && { en: { ...en, options: en.options ?? wording.options } }),
    };
    const chapterId = path.basename(file, '.yaml');
    return {
      id,
      chapterId,
      ...(figure && { figure }),
      ...parse(questionContentSchema, content, id),
    };
  });
}

/** A template's share of the bank. The id follows the wording, so options are never reordered. */
function bankInstances(template: Template): BankQuestion[] {
  const { id: templateId, chapterId } = template;
  const firstSeed = createHash('sha1').update(templateId).digest().readInt32BE();
  const used = new Set<string>();
  const questions: BankQuestion[] = [];
  for (let draws = 0; questions.length < PER_TEMPLATE && draws < MAX_DRAWS; draws++) {
    const instance = template.draw(firstSeed + draws);
    if (instance.topics.some((topic) => used.has(topic))) continue;
    instance.topics.forEach((topic) => used.add(topic));
    const content = parse(questionContentSchema, instance, templateId);
    const hash = createHash('sha1').update(questionIdentity(content) + content.options.join());
    const id = `${templateId}-${hash.digest('hex').slice(0, 6)}`;
    questions.push({ id, chapterId, templateId, ...content });
  }
  return questions;
}

function tipsOf(file: string): BankTip[] {
  return readYaml(tipsFile, file).map(({ id, chapter, en, ...bn }) => ({
    id,
    chapterId: chapter,
    title: cleanText(bn.title),
    body: cleanText(
      `${bn.trick}\n\n**উদাহরণ:** ${bn.example}\n\n**যেখানে খাটে না:** ${bn.failsWhen}`,
    ),
    titleEn: cleanText(en.title),
    bodyEn: cleanText(
      `${en.trick}\n\n**Example:** ${en.example}\n\n**Where it fails:** ${en.failsWhen}`,
    ),
  }));
}

/** The starter bank in `folder`. Throws on a file that breaks the format, and names it. */
export function readBank(folder: string): Bank {
  return {
    subjects: readYaml(subjectsFile, path.join(folder, 'subjects.yaml')),
    questions: [
      ...yamlFilesIn(path.join(folder, 'questions')).flatMap(writtenQuestions),
      ...templates.flatMap(bankInstances),
    ],
    tips: yamlFilesIn(path.join(folder, 'tips')).flatMap(tipsOf),
  };
}
