import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { generateSW } from 'workbox-build';

import { expo } from './expo.mjs';

const OUT = 'dist';
const COMPRESSIBLE = /\.(m?js|css|html|json|wasm|ttf|svg)$/;

const require = createRequire(import.meta.url);
const pdfReader = require('../src/lib/pdfReaderFiles.json');

async function copyPdfReader() {
  const { version } = require('pdfjs-dist/package.json');
  for (const file of pdfReader.files) {
    await cp(require.resolve(`pdfjs-dist/${file}`), join(OUT, 'pdfjs', version, file));
  }
}

async function writeServiceWorker() {
  const { warnings } = await generateSW({
    globDirectory: OUT,
    globPatterns: [
      '**/*.{js,mjs,css,html,wasm,ttf}',
      'manifest.json',
      'icon-192.png',
      'favicon.ico',
    ],
    // Only someone who downloads a book pays for its reader.
    globIgnores: ['pdfjs/**'],
    runtimeCaching: [
      { urlPattern: /\/pdfjs\//, handler: 'CacheFirst', options: { cacheName: pdfReader.cache } },
    ],
    swDest: join(OUT, 'sw.js'),
    navigateFallback: 'index.html',
    // A hash in the name lets the worker reuse the page's own download.
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(path) {
  const bytes = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
}

expo(`export -p web --output-dir ${OUT} ${process.argv.slice(2).join(' ')}`);
await copyPdfReader();
await writeServiceWorker();
const files = await readdir(OUT, { recursive: true });
await Promise.all(
  files.filter((file) => COMPRESSIBLE.test(file)).map((file) => precompress(join(OUT, file))),
);
