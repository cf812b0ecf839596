import { formulaChecker } from '../importing/reading/formulaCheck';
import { readFile } from '../importing/reading/readFile';
import { type ImportOptions, uploadFrom } from './importOptions';

/** Shows how a file reads. It opens no database, so chapters and copies are not looked up. */
export async function dryRun(file: string, { json, answers }: ImportOptions): Promise<void> {
  const { questions, unused } = await readFile(await uploadFrom(file), answers);
  await formulaChecker()(questions);

  if (json) {
    const shown = questions.map((question) => {
      const { row, sheet, number, text, options, correctIndex, explanation, problems } = question;
      const { detail, shortcut, en, subject, chapter, figureId, sources } = question;
      return {
        ...{ row, text, options, correctIndex, explanation, problems },
        ...{ sheet, number, detail, shortcut, en, subject, chapter, figureId },
        sources: sources.length > 0 ? sources : undefined,
      };
    });
    console.log(JSON.stringify({ questions: shown }, null, 2));
    return;
  }
  const drafts = questions.filter(({ problems }) => problems.length > 0);
  for (const { row, sheet, problems } of drafts) {
    console.log(
      `${sheet ? `${sheet}, row` : 'Row'} ${row}: ${problems.map(({ message }) => message).join('. ')}.`,
    );
  }
  for (const { row, text } of unused) console.log(`Row ${row} is part of no question: ${text}`);
  console.log(
    `${questions.length} questions: ${questions.length - drafts.length} ready, ${drafts.length} with problems.`,
  );
  const styles = Object.keys(questions.find(({ keyByStyle }) => keyByStyle)?.keyByStyle ?? {});
  if (styles.length > 0)
    console.log(`Say how the answers are written with --answers ${styles.join(' or ')}.`);
}
