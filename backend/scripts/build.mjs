import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    medha: 'src/cli/main.ts',
    xlsxProcess: 'src/importing/exporting/xlsxProcess.ts',
    readerProcess: 'src/importing/staging/readerProcess.ts',
  },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  plugins: [
    {
      // The workspaces are TypeScript source, so they go in; libraries are installed beside it.
      name: 'libraries-stay-outside',
      setup: ({ onResolve }) =>
        onResolve({ filter: /^[^.]/ }, ({ path }) =>
          path.startsWith('@medha/') ? undefined : { external: true },
        ),
    },
  ],
});
