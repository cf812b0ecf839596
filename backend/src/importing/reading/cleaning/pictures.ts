/** What stands in the text where something could not be kept, for the editor to replace. */
export const LOST_PICTURE = '[picture]';
export const LOST_EQUATION = '[equation';

/** Holds a picture's place while the text is split into questions. */
export const pictureMark = (index: number): string => `\ufffc${index}\ufffc`;
export const PICTURE_MARK = /\ufffc(\d+)\ufffc/g;

const FIGURE_WORDS = [
  /[[(](?:চিত্র|ছবি|fig(?:ure)?\.?|image|img|diagram)[\])]/,
  /(?<![ঀ-৿])(?:চিত্রে|চিত্রের|চিত্রটি(?:র|তে)?|চিত্রানু[ঀ-৿]+)(?![ঀ-৿])/,
  /(?:নিচের|উপরের|ওপরের|পাশের|প্রদত্ত|উদ্দীপকের) (?:লেখ)?চিত্র/,
  /\b(?:the|this) (?:(?:following|above|given|adjacent) )?(?:figure|diagram)\b(?! of\b)/,
  /\b(?:following|above|given) graph\b|\bin fig(?:ure\b|\.)/,
];
const REFERS_TO_FIGURE = new RegExp(FIGURE_WORDS.map(({ source }) => source).join('|'), 'i');

export const refersToFigure = (text: string): boolean => REFERS_TO_FIGURE.test(text);
