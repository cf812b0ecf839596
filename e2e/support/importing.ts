import type { Language } from '@medha/core/accounts/user';
import { expect, type Page } from '@playwright/test';

import { button, control, shoot, text, translatorFor } from './app';

/** Names its exam and year in a title, so the paper's details need no typing. Its keys are b, c, a. */
export const PASTED_PAPER = `ঢাবি (ক ইউনিট) ২০১৯-২০
১. স্থির অবস্থা থেকে 3 m/s² ত্বরণে চললে 4 s পরে বেগ কত?
ক. 7 m/s  খ. 12 m/s  গ. 24 m/s  ঘ. 48 m/s
উত্তর: খ
ব্যাখ্যা: $v = at = 3 \\times 4 = 12$ m/s

২. \\frac{1}{2} + \\frac{1}{4} = কত?
ক. \\frac{1}{6}  খ. \\frac{1}{3}  গ. \\frac{3}{4}  ঘ. \\frac{1}{8}
উত্তর: গ
ব্যাখ্যা: অর্ধেক হলো চার ভাগের দুই ভাগ।

৪. কোনটি ভেক্টর রাশি?
ক. সরণ  খ. ভর  গ. সময়  ঘ. কাজ
উত্তর: ক
ব্যাখ্যা: সরণের মান ও দিক দুটিই আছে।`;

/** As a signed-in editor: pastes `PASTED_PAPER` into a chapter, saves it and publishes it. */
export async function pasteAndPublish(
  page: Page,
  serverUrl: string,
  chapter: string,
  language: Language = 'en',
): Promise<void> {
  const t = translatorFor(language);
  await page.goto(`${serverUrl}/app/editor/import`);
  await control(page, 'textbox', t('importing.paste')).fill(PASTED_PAPER);
  await shoot(page, `import-paste-${language}`);
  await button(page, t('importing.preview')).click();
  await button(page, new RegExp(`^${t('importing.chapter')}`)).click({ timeout: 60_000 });
  await page.getByRole('radio', { name: chapter }).click();
  await expect(page.getByRole('tab', { name: t('importing.group-ready') })).toBeVisible();
  await shoot(page, `import-preview-${language}`);
  await button(page, t('importing.save')).click();
  await button(page, t('importing.publish')).click();
  await expect(text(page, new RegExp(`^${t('importing.published')}$`))).toBeVisible();
  await shoot(page, `import-saved-${language}`);
}
