import { IMPORT_LIMITS } from '@medha/core/importing/limits';
import type { Unzipped } from 'fflate';
import mammoth from 'mammoth';

import { isBijoy } from '../cleaning/bijoy';
import { pictureMark } from '../cleaning/pictures';
import { raiseOrLower } from '../cleaning/scripts';
import type { FoundList, Picture } from '../found';
import { usablePicture } from '../picture';
import { limitBytes, Refusal } from '../refusal';
import { readTable } from '../tables/table';
import { readNumberedText } from '../text/numberedText';
import { repack } from '../zip';
import { spellOut, WORD_DOCUMENT } from './prepare';

/** The part of mammoth's document tree that is read here. */
interface WordNode {
  type: string;
  children?: WordNode[];
  value?: string;
  verticalAlignment?: string;
  isUnderline?: boolean;
  readAsBuffer?: () => Promise<Buffer>;
}

const lookOf = (node?: WordNode): string =>
  `${node?.type} ${node?.verticalAlignment} ${node?.isUnderline}`;

/** Word cuts runs anywhere, even inside an exponent. */
function joinRuns(nodes: WordNode[]): WordNode[] {
  const joined: WordNode[] = [];
  for (const node of nodes) {
    const last = joined.at(-1);
    if (node.type === 'run' && lookOf(node) === lookOf(last))
      last!.children!.push(...node.children!);
    else joined.push(node.type === 'run' ? { ...node, children: [...node.children!] } : node);
  }
  return joined;
}

function textOf(node: WordNode, images: WordNode[]): string {
  const children = joinRuns(node.children ?? []).map((child) => textOf(child, images));
  switch (node.type) {
    case 'text':
      return node.value!.replaceAll('\u00ad', '').replaceAll('\u2011', '-');
    case 'tab':
      return '\t';
    case 'break':
      return '\n';
    case 'image':
      return pictureMark(images.push(node) - 1);
    case 'run':
      return raiseOrLower(children.join(''), node.verticalAlignment);
    case 'paragraph':
      return withUnderlines(joinRuns(node.children ?? []), children);
    case 'tableRow':
      return children.join('\t');
    case 'hyperlink':
      return children.join('');
    default:
      return children.join('\n');
  }
}

/** "The underlined word…" needs its word marked, and bold is the mark that we have. */
function withUnderlines(runs: WordNode[], texts: string[]): string {
  const marked = texts.map((text, at) => {
    if (!runs[at]!.isUnderline || !texts.slice(0, at).some((before) => before.trim())) return text;
    return text.trim() ? text.replace(text.trim(), (words) => `**${words}**`) : '___';
  });
  return marked.join('');
}

// mammoth refuses to read a picture that is only linked from outside the file.
const pictureOf = async ({ readAsBuffer }: WordNode): Promise<Picture | undefined> =>
  usablePicture(await readAsBuffer?.().catch(() => undefined));

/** Reads a Word file's tables that have a header, and the rest of it as numbered text. */
export async function readDocx(
  parts: Unzipped,
): Promise<{ lists: FoundList[]; pictures: (Picture | undefined)[] }> {
  limitBytes(parts[WORD_DOCUMENT]!.length, IMPORT_LIMITS.wordXmlBytes);
  let body: WordNode[] = [];
  await mammoth.convertToHtml(
    { buffer: repack({ ...parts, [WORD_DOCUMENT]: spellOut(parts) }) },
    {
      includeEmbeddedStyleMap: false,
      transformDocument: (document: WordNode) => {
        body = document.children ?? [];
        return { ...document, children: [] };
      },
    },
  );

  const images: WordNode[] = [];
  const lists: FoundList[] = [];
  const paragraphs = body.flatMap((node) => {
    if (node.type !== 'table') return [textOf(node, images)];
    const rows = node.children!.map((row) =>
      (row.children ?? []).map((cell) => textOf(cell, images)),
    );
    const list = readTable({ rows });
    if (list) lists.push(list);
    return list ? [] : rows.map((cells) => cells.join('\t'));
  });
  const text = paragraphs.join('\n');
  if (isBijoy(text)) throw new Refusal('bijoy');
  return {
    lists: [readNumberedText(text), ...lists],
    pictures: await Promise.all(images.map(pictureOf)),
  };
}
