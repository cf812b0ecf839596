import type { Language } from '@medha/core/accounts/user';
import { create } from 'zustand';

/** The language that questions are read in, while it is switched away from the interface's. */
export const useQuestionLanguage = create<{ chosen?: Language }>(() => ({}));
