const FUNCTIONS = 'sinh|cosh|tanh|sin|cos|tan|cot|sec|log|ln|lim';
const BARE_FUNCTION = new RegExp(
  String.raw`\\(?:text\w*|mathrm|operatorname|begin|end|ce)\{[^{}]*\}|\\[a-zA-Z]+|(?<![a-zA-Z]{2})(cosec|${FUNCTIONS})(?![a-z]{2})`,
  'g',
);
/** What is already marked as a formula, in our way or LaTeX's own. */
const MARKED =
  /\\\$|\$\$[^$]+\$\$|\$(?:\\[^]|[^$\\])+\$|\\ce\{(?:[^{}]|\{[^{}]*\})*\}|(?<kept>\\\\|\\(?:left|right) ?\\[[\]()])|\\\(((?:[^\\]|\\[^()])+)\\\)|\\\[((?:[^\\]|\\[^[\]])+)\\\]/g;
const PIECE =
  /\\(?:begin|end|left|right)(?![a-zA-Z]) *|\\[a-zA-Z]+|\\[^]|\s+|[ঀ-৥ৰ-৿\u200c\u200d।]+|\*\*|_{2,}|[^]/g;
const OPENS = /^(?:\{|\\begin|\\left) *$/;
const CLOSES = /^(?:\}|\\end|\\right) *$/;
const BREAKS = /^(?:[\sঀ-৥ৰ-৿\u200c\u200d।]|\*\*|__)/;

const IS_LATEX =
  /\\[a-zA-Z]|[_^]\{|[\w)\]}]\^[\w(+-]|[a-zA-Z)\]]_(?:\d|[a-zA-Z](?![a-z]))|\b[a-zA-Z]_[a-z]/;
const RELATION = String.raw`[-+=<>×÷−±≤≥≠→/*]|\\(?:times|div|cdot|pm|mp|to|leq?|geq?|neq?|equiv|approx|propto|sim|parallel|perp|[a-zA-Z]*arrow|rightleftharpoons)`;
const ENDS_OPEN = new RegExp(
  String.raw`(?:${RELATION}|[(^_[]|\\(?:[dt]?frac|sqrt|vec|hat|bar|d?dot|overline|text\w*|math\w+|angle|triangle|Delta|int|sum)|\\(?:int|sum|lim)_\S*|\\?(?:${FUNCTIONS}))$`,
);
const STARTS_OPEN = new RegExp(String.raw`^(?:(?:${RELATION})(?![a-zA-Z]{2})|[)\]^_{])`);
const SMALL_WORD =
  /^\W{0,3}(?:is|of|in|if|or|to|at|an|as|by|on|be|it|so|i{1,3}[.)]|iv[.)])\W{0,3}$/i;
/** `v_max` and `e^kx`: LaTeX would lower or raise one letter, where the author may mean all. */
const UNCLEAR_SCRIPT = /[\^_]-?[a-z]{2}|\^-[a-zA-Z]/;

/** Words and gaps in turn. A group in braces, `\left…\right` or `\begin…\end` is never split. */
function wordsOf(text: string): string[] | undefined {
  const parts = [''];
  let depth = 0;
  for (const [piece] of text.matchAll(PIECE)) {
    if (OPENS.test(piece)) depth += 1;
    else if (CLOSES.test(piece) && --depth < 0) return undefined;
    const isGap = depth === 0 && BREAKS.test(piece);
    if (isGap === (parts.length % 2 === 0)) parts[parts.length - 1] += piece;
    else parts.push(piece);
  }
  return depth === 0 ? parts : undefined;
}

const isSymbolic = (word: string): boolean =>
  IS_LATEX.test(word) ||
  word.startsWith('{') ||
  (word !== '' &&
    !SMALL_WORD.test(word) &&
    !/[a-z]{3}|[$"“”]/.test(word.replace(BARE_FUNCTION, '')));

const withDegrees = (tex: string): string =>
  tex.replace(/\^\{\\degree\}|\^?\\degree(?![a-z])/g, '^{\\circ}');

/** Makes a formula say under LaTeX's rules what it said as plain text. */
const asTex = (bare: string): string =>
  withDegrees(bare)
    .replace(/(?<!\\)[%#]/g, '\\$&')
    .replace(/\^\(([^()]*)\)/g, '^{$1}')
    .replace(/([\^_])([-+]\d+(?:\.\d+)?|\d+\.\d+|\d{2,})/g, '$1{$2}')
    .replace(BARE_FUNCTION, (whole, name?: string) =>
      name === 'cosec' ? '\\operatorname{cosec}' : name ? `\\${name} ` : whole,
    )
    .replace(/\s+/g, ' ')
    .replace(/ (?=[\^_])/g, '');

/** Wraps a run of symbols, leaving the sentence's own punctuation and suffixes outside. */
function wrapRun(run: string): string {
  const tail = /(?:-[a-z]{2,20}(?<=[a-z]{3}|th))?(?:(?<![\\^_]|\\right ?)[ ,.;:?'"’”–—-]){0,8}$/;
  const head = /^["“‘]?/.exec(run)![0];
  const after = tail.exec(run)![0].replace(/^'+/, '');
  return `${head}$${asTex(run.slice(head.length, run.length - after.length)).trim()}$${after}`;
}

function wrapPlain(text: string): string | undefined {
  if (!IS_LATEX.test(text)) return text;
  const parts = wordsOf(text);
  if (!parts || text.includes('$')) return undefined;
  let wrapped = '';
  for (let at = 0; at < parts.length; at += 2) {
    let run = parts[at]!;
    // Words join only across an operator, since a formula drops the spaces between them.
    while (/^ +$/.test(parts[at + 1] ?? '') && at + 2 < parts.length) {
      const [word, next] = [parts[at]!, parts[at + 2]!];
      const isBound = ENDS_OPEN.test(word.slice(-24)) || STARTS_OPEN.test(next);
      if (!isBound || !isSymbolic(word) || !isSymbolic(next)) break;
      run += ` ${next}`;
      at += 2;
    }
    if (IS_LATEX.test(run) && UNCLEAR_SCRIPT.test(run)) return undefined;
    wrapped += (IS_LATEX.test(run) ? wrapRun(run) : run) + (parts[at + 1] ?? '');
  }
  return wrapped;
}

/** Rewrites `\(…\)` and `\[…\]` with dollars, passing what lies between formulas to `plain`. */
function rewrite(text: string, plain: (between: string) => string): string {
  let result = '';
  let taken = 0;
  for (const mark of text.matchAll(MARKED)) {
    if (mark.groups!.kept) continue;
    const inner = mark[2] ?? mark[3];
    result += plain(text.slice(taken, mark.index));
    result += withDegrees(inner ? `$${inner.trim()}$` : mark[0]);
    taken = mark.index + mark[0].length;
  }
  return result + plain(text.slice(taken));
}

export const withDollars = (text: string): string => rewrite(text, (between) => between);

/** Puts LaTeX that lacks its `$` signs between them; nothing when its extent is unclear. */
export function wrapBareLatex(text: string): string | undefined {
  let isClear = true;
  const wrapped = rewrite(text, (between) => {
    const result = wrapPlain(between);
    isClear &&= result !== undefined;
    return result ?? between;
  });
  return isClear ? wrapped : undefined;
}
