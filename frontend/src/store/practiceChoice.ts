import type { QuizMode } from '@medha/core/quiz/attempt';
import { create } from 'zustand';

/** The set-up sheet opens as it was last left. */
export const usePracticeChoice = create<{ size: number; mode: QuizMode }>(() => ({
  size: 10,
  mode: 'study',
}));
