import { chromium } from '@playwright/test';

import { chromiumPath } from '../../e2e/support/chromium';
import { MARK_PATH } from '../src/theme/mark';
import { LIGHT } from '../src/theme/palette';

const PICTURES = [
  { path: 'assets/icon.png', size: 1024, margin: 40, ground: LIGHT.brand.fill },
  { path: 'assets/mark.png', size: 1024, margin: 58, ground: 'none' },
  { path: 'public/icon-192.png', size: 192, margin: 40, ground: LIGHT.brand.fill },
  { path: 'public/icon-512.png', size: 512, margin: 40, ground: LIGHT.brand.fill },
];

const browser = await chromium.launch({ executablePath: chromiumPath() });
for (const { path, size, margin, ground } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const side = 100 + 2 * margin;
  await page.setContent(
    `<body style="margin:0;background:${ground}"><svg style="display:block" viewBox="${-margin} ${-margin} ${side} ${side}"><path d="${MARK_PATH}" fill="#fff" fill-rule="evenodd"/></svg>`,
  );
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
