/** For tables whose facts are verb phrases. */
export const WHAT_IT_DOES = {
  ask: ['{term} কী করে?', '{term} does which of these?'],
  askBack: ['নিচের কোনটি {fact}?', 'Which of these {fact}?'],
  statement: ['{term} {fact}।', '{term} {fact}.'],
} as const;

/** For tables whose facts are noun phrases. */
export const WHAT_IT_IS = {
  ask: ['{term} কী?', '{term} is which of these?'],
  askBack: ['{fact}—একে কী বলে?', 'Which of these is {fact}?'],
  statement: ['{term} হলো {fact}।', '{term} is {fact}.'],
} as const;
