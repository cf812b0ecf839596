/** One phrase in both languages. The third form is the English for a `count` of 1. */
export type Phrase = readonly [bn: string, en: string, enSingular?: string];

export type Phrases = Record<string, Phrase>;
