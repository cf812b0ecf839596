let made = 0;

export const wholeQuestion = (changes: object = {}) => ({
  chapterId: 'phy1-02',
  text: `প্রশ্ন ${++made}: $x^2 = 4$ হলে ধনাত্মক $x$ কত?`,
  options: ['1', '2', '3', '4'],
  correctIndex: 1,
  explanation: '$2^2 = 4$',
  difficulty: 'easy',
  status: 'published',
  ...changes,
});

export const pastPaper = (changes: object = {}) => ({
  track: 'general',
  institution: 'Sample University',
  unit: 'A',
  year: 2019,
  durationMin: 45,
  ...changes,
});
