import { randomUUID } from 'node:crypto';

import { MODEL_WRITTEN } from '@medha/core/questions/question';
import OpenAI from 'openai';
import PQueue from 'p-queue';
import * as z from 'zod';

import { Problem } from '../http/problem';
import type { Services } from '../services';
import { modelItemSchema, validItems } from './modelItems';
import { generationFailed, type Order, type QuestionProvider } from './provider';

const RUNNING_AT_ONCE = 2;
const MOST_WAITING = 8;
const TOKENS_PER_QUESTION = 600;

const INSTRUCTIONS = `You write multiple-choice questions for Bangladesh's university admission tests, on the HSC syllabus.
Write in Bangla, except for the subject English. Each question has four different options, exactly one of them right.
The explanation shows briefly why, and names no option by its letter or place. correctIndex counts from 0.
Put every formula in LaTeX between $ signs, and escape its backslashes for JSON.
Reply with JSON only: {"questions": [{"text", "options", "explanation", "correctIndex"}]}.`;

const replySchema = z.object({ questions: z.array(z.unknown()) });

/** A self-hosted server with OpenAI's chat API, such as llama.cpp or Ollama. */
export function modelProvider(
  { db, log, settings }: Services,
  { baseURL, model }: { baseURL: string; model: string },
): QuestionProvider {
  // Each is stated, or the client would take it from the OPENAI_* variables of the environment.
  const client = new OpenAI({
    ...{ baseURL, apiKey: 'unused', adminAPIKey: null, organization: null, project: null },
    maxRetries: 0,
    fetchOptions: { redirect: 'error' },
  });
  const queue = new PQueue({ concurrency: RUNNING_AT_ONCE });

  async function ask({ topic, difficulty, count }: Order, signal: AbortSignal): Promise<unknown[]> {
    const schema = z.toJSONSchema(z.object({ questions: z.array(modelItemSchema).length(count) }));
    const { choices } = await client.chat.completions.create(
      {
        model,
        max_tokens: count * TOKENS_PER_QUESTION,
        response_format: { type: 'json_schema', json_schema: { name: 'questions', schema } },
        messages: [
          { role: 'system', content: INSTRUCTIONS },
          { role: 'user', content: `Write ${count} ${difficulty} questions on ${topic}.` },
        ],
      },
      { signal },
    );
    return replySchema.parse(JSON.parse(choices[0]?.message.content ?? '')).questions;
  }

  return {
    chapterIds: null,
    async write(order) {
      const { chapterId, difficulty, count } = order;
      if (queue.size >= MOST_WAITING) {
        throw new Problem(
          503,
          'generator-busy',
          'The generator is busy. Try again in a few minutes',
        );
      }
      // Started here, so that the time in the queue counts.
      const signal = AbortSignal.timeout(settings.AI_TIMEOUT_SECONDS * 1000);
      const items = await queue
        .add(() => ask(order, signal), { signal })
        .catch((error: unknown) => {
          log.warn({ err: error }, 'the model gave no questions');
          throw generationFailed();
        });
      const valid = await validItems(db, items.slice(0, count));
      if (valid.length < count / 2) throw generationFailed();
      return valid.map((item) => ({
        ...item,
        ...{ id: randomUUID(), chapterId, difficulty, credit: MODEL_WRITTEN },
      }));
    },
  };
}
