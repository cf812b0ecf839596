import { ANSWER_STYLES } from '@medha/core/importing/problems';
import { Option, program } from 'commander';

import { loggable } from '../http/problem';
import type { ImportOptions } from './importOptions';

// Each command loads only what it needs, so that a dry run does not wait for the server's code.
program.name('medha').description('The Medha server and its tools.');

program
  .command('serve')
  .description('serve the API and the browser app')
  .action(async () => {
    const { settingsFromEnvironment } = await import('./environment');
    const { serve } = await import('./serve');
    await serve(settingsFromEnvironment());
  });

program
  .command('demo')
  .description('serve a demo with fictional papers, from ./data-demo')
  .option('--port <port>', 'its own port keeps its browser storage apart', '3001')
  .action(async (options: { port: string }) => {
    await (await import('../demo/demo')).runDemo(options);
  });

program
  .command('import <file>')
  .description('add the questions of a CSV, TSV, .xlsx, .docx, text or exported file to the bank')
  .option('--dry-run', 'only show how the file reads; needs no database')
  .option('--json', 'print the result as JSON')
  .addOption(new Option('--answers <style>', 'how the keys are written').choices(ANSWER_STYLES))
  .option('--chapter <id>', 'the chapter of rows that name none')
  .option('--paper <source>', 'put every row in one past paper, such as "DU A 2019-20"')
  .addOption(
    new Option('--status <status>', 'what rows without a problem become')
      .choices(['published', 'draft', 'sealed'])
      .default('published'),
  )
  .option('--publish', 'publish the papers that have no drafts')
  .action(async (file: string, options: ImportOptions) => {
    if (options.dryRun) await (await import('./importDryRun')).dryRun(file, options);
    else await (await import('./importFile')).importFile(file, options);
  });

program
  .command('export [file]')
  .description('write the bank as JSON, with its figures')
  .option('--drafts', 'write only the drafts, to an .xlsx or .csv file')
  .action(async (file: string | undefined, options: { drafts?: boolean }) => {
    await (await import('./exportFile')).exportFile(file, options);
  });

program
  .command('backup <file>')
  .description('write the whole database to one file')
  .action(async (file: string) => (await import('./backupFile')).backUpToFile(file));

program
  .command('restore <file>')
  .description('fill a new database from a backup')
  .action(async (file: string) => (await import('./backupFile')).restoreFromFile(file));

await program.parseAsync().catch((error: Error) => {
  console.error((loggable(error) as Error).message);
  process.exit(1);
});
