import type { Bank } from '@medha/content/bank';
import { expect, type Locator, type Page } from '@playwright/test';

import { starterBank } from '../../backend/src/testing/smallBank';
import { button, control, text } from './app';

/** The starter bank with the questions of some chapters only, which loads in a moment. */
export function starterChapters(...chapterIds: string[]): Bank {
  const bank = starterBank();
  return {
    ...bank,
    questions: bank.questions.filter(({ chapterId }) => chapterIds.includes(chapterId)),
  };
}

const openPage = (page: Page): Locator =>
  page.locator('[data-testid^="question-"][tabindex]').filter({ visible: true });

export async function openQuestionId(page: Page): Promise<string> {
  return (await openPage(page).getAttribute('data-testid'))!.slice('question-'.length);
}

/** An option of the open question, by its stored index. */
export const option = (page: Page, index: number): Locator =>
  openPage(page).getByTestId(`option-${index}`);

export type KeyOf = (questionId: string) => number;

/** The small bank's keys follow from its ids. */
export const smallBankKey: KeyOf = (id) => Number(id.split('-q')[1]) % 4;

export const keysOf =
  ({ questions }: Bank): KeyOf =>
  (id) =>
    questions.find((question) => question.id === id)!.correctIndex;

/** Answers from the open question on: `r` right, `w` wrong, `-` skipped. It stays on the last one. */
export async function answer(
  page: Page,
  pattern: string,
  keyOf: KeyOf = smallBankKey,
): Promise<void> {
  for (const [at, mark] of [...pattern].entries()) {
    const id = await openQuestionId(page);
    if (mark !== '-') await option(page, (keyOf(id) + (mark === 'w' ? 1 : 0)) % 4).click();
    if (at === pattern.length - 1) return;
    await page.keyboard.press('ArrowRight');
    await expect(page.getByTestId(`question-${id}`)).toHaveCount(0);
  }
}

/** Submits from any question, through the grid and the confirmation. */
export async function submit(page: Page): Promise<void> {
  await button(page, 'All questions').click();
  await button(page.getByRole('dialog'), 'Submit').click();
  await expect(text(page, 'Submit your answers?')).toBeVisible();
  await button(page.getByRole('dialog'), 'Submit').click();
}

/** From any tab to the first question of ten. */
export async function startPractice(
  page: Page,
  mode: 'Study' | 'Test' = 'Study',
  chapterId = 'phy1-02',
): Promise<void> {
  await control(page, 'tab', 'Practice').click();
  await button(page, /^physics/i).click();
  await page.getByTestId(`chapter-${chapterId}`).click();
  await control(page, 'radio', new RegExp(`^${mode}`)).click();
  await button(page, 'Start').click();
  await expect(text(page, 'Question 1/')).toBeVisible();
}
