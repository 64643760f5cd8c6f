// Fills the profile form, by its Korean labels.
import { expect } from '@playwright/test';
import { getButton } from './screens.js';

export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

/** `answers` maps each question's label to the text to type or the option to choose, in form order. */
export async function fillProfile(page, answers) {
  for (const [label, answer] of Object.entries(answers)) {
    const field = getField(page, label);
    const option = page.getByRole('radiogroup', { name: label }).getByRole('radio', { name: answer, exact: true });
    const flag = page.getByRole('group', { name: label }).getByRole('checkbox', { name: answer, exact: true });
    await field.or(option).or(flag).click();
    if (await field.isVisible()) await field.fill(answer);
  }
}

/** Answers the questions that Notice Detail offers, one after another. */
export async function answerInlineQuestions(page, answers) {
  for (const [label, answer] of Object.entries(answers)) {
    await fillProfile(page, { [label]: answer });
    await getButton(page, '답변 저장').click();
  }
}

export async function saveProfile(page) {
  await getButton(page, '저장').click();
  await expect(getField(page, '생년월일')).toHaveCount(0);
}
