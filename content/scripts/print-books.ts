import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { formulaPaths } from '@medha/core/text/formula';
import { typeset } from '@medha/typeset';
import { chromium } from '@playwright/test';

import { chromiumPath } from '../../e2e/support/chromium';
import { readBank } from '../src/bank';
import { readBookSources, type BookSource } from '../src/books';

const CONTENT = fileURLToPath(new URL('..', import.meta.url));
/** The width of a line, in thousandths of an em of formula. */
const LINE_WIDTH = 21_500;

const chapters = readBank(CONTENT).subjects.flatMap((subject) => subject.chapters);

function fontFace(weight: number, name: string): string {
  const file = `@expo-google-fonts/noto-sans-bengali/${weight}${name}/NotoSansBengali_${weight}${name}.ttf`;
  const data = readFileSync(new URL(import.meta.resolve(file))).toString('base64');
  return `@font-face { font-family: Noto; font-weight: ${weight}; src: url(data:font/ttf;base64,${data}) }`;
}

// The page has a phone's shape, so that it can be read without zooming.
const STYLE = `${fontFace(400, 'Regular')} ${fontFace(600, 'SemiBold')}
  @page { size: 105mm 165mm; margin: 8mm 8mm 12mm;
    @bottom-center { content: counter(page, bengali); font: 8pt Noto; color: #696876 } }
  body { margin: 0; font: 9.5pt/1.5 Noto; color: #17171c }
  h1, h2, p { margin: 0; font-weight: 600 }
  small { font-size: 8pt; font-weight: 400; color: #4a4a55 }
  header { padding: 5mm; border-radius: 4mm; background: #5a55d9; color: #fff }
  h1 { font-size: 17pt } header p { font-weight: 400 }
  aside { margin-top: 3mm; font-size: 8pt; color: #4a4a55 }
  h2 { margin-top: 4mm; padding: 1.5mm 3mm; border-radius: 2.5mm; font-size: 11pt;
    background: #f3f1fb; color: #443fbf; break-inside: avoid; break-after: avoid }
  h2 small { display: block }
  section { padding: 2mm 0; break-inside: avoid } section + section { border-top: 0.2mm solid #e4e3ec }
  svg { display: block; margin-top: 1.4mm; font-size: 11.5pt; overflow: visible }`;

function drawn(tex: string): string {
  const result = typeset(`\\displaystyle ${tex}`);
  if (result.problem !== undefined) throw new Error(`${tex}: ${result.problem}`);
  const [width, ascent, depth] = result.formula;
  if (width > LINE_WIDTH) throw new Error(`${tex}: too wide for the page`);
  const paths = formulaPaths(result.formula, result.glyphs).map(
    ({ d, scaleX, scaleY }) => `<path d="${d}" transform="scale(${scaleX} ${-scaleY})"/>`,
  );
  const height = ascent + depth;
  return `<svg width="${width / 1000}em" height="${height / 1000}em" viewBox="0 ${-ascent} ${width} ${height}">${paths.join('')}</svg>`;
}

function htmlOf(book: BookSource): string {
  const body = Object.entries(book.chapters).flatMap(([id, rows]) => {
    const chapter = chapters.find((each) => each.id === id);
    if (!chapter) throw new Error(`${book.id}: there is no chapter ${id}`);
    return [
      `<h2>${chapter.name}<small>${chapter.nameEn} · Paper ${chapter.part}</small></h2>`,
      ...rows.map(
        ([name, nameEn, ...lines]) =>
          `<section><p>${name} <small>· ${nameEn}</small></p>${lines.map(drawn).join('')}</section>`,
      ),
    ];
  });
  return `<html lang="bn"><title>${book.titleEn}</title><style>${STYLE}</style>
    <header><p>মেধা</p><h1>${book.title}</h1><p>${book.titleEn}</p></header>
    <aside>এআই মডেলের লেখা ও যাচাই করা; কোনো শিক্ষক দেখে দেননি। সন্দেহ হলে পাঠ্যবইয়ের সঙ্গে মিলিয়ে নিন।<br>
    Model-written and model-checked, not reviewed by teachers.</aside>${body.join('')}`;
}

const books = readBookSources(CONTENT).map((book) => ({ path: book.pdfPath, html: htmlOf(book) }));
const browser = await chromium.launch({ executablePath: chromiumPath() });
const page = await browser.newPage();
for (const { path, html } of books) {
  await page.setContent(html);
  await page.evaluate('document.fonts.ready');
  await page.pdf({ path, preferCSSPageSize: true, printBackground: true });
}
await browser.close();
