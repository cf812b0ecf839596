import { program } from 'commander';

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

await program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
