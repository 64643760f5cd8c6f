// Fills the profile form, by its Korean labels.
import { expect } from '@playwright/test';
import { getButton } from './screens.js';

export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

/** `answers` maps each question's label to the text to type or the option to choose, in form order. */
export async function fillProfile(page, answers) {
  for (const [label, answer] of Object.entries(answers)) {
    const field = getField(page, label);
    const option = page.getByRole('radiogroup', { name: label }).getByRole('radio', { name: answer, exact: true });
    await field.or(option).click();
    if (await field.isVisible()) await field.fill(answer);
  }
}

export async function saveProfile(page) {
  await getButton(page, '저장').click();
  await expect(getField(page, '생년월일')).toHaveCount(0);
}
