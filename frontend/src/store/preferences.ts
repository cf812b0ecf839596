import type { Language } from '@medha/core/accounts/user';
import type { Track } from '@medha/core/bank/exams';
import { create } from 'zustand';

export interface Preferences {
  language: Language;
  theme: 'system' | 'light' | 'dark';
  targets: Track[];
  /** The candidate asked for tournament reminders. The system may still withhold them. */
  reminders?: boolean;
  disclaimerSeen: boolean;
  /** Past the Welcome screen, as a guest or signed in. */
  welcomed: boolean;
}

export const preferencesStore = create<Preferences>(() => ({
  language: 'bn',
  theme: 'system',
  targets: [],
  disclaimerSeen: false,
  welcomed: false,
}));
