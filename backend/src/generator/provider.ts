import type { GenerationRequest } from '@medha/core/generator/wire';

import { Problem } from '../http/problem';
import type { DrawnQuestion } from '../questions/templateDraws';

export interface Order extends GenerationRequest {
  userId: string;
  /** For a prompt: the subject and the chapter, in both languages. */
  topic: string;
}

/** Where generated questions come from. */
export interface QuestionProvider {
  /** The only chapters that it can serve, if it is limited to some. */
  chapterIds: string[] | null;
  /** Valid, distinct questions, at most as many as ordered. It throws a `Problem` if too few. */
  write(order: Order): Promise<DrawnQuestion[]>;
}

export const generationFailed = (): Problem =>
  new Problem(502, 'generation-failed', "Couldn't create questions, try again");
