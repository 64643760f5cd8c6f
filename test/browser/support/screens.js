// Locators and gestures shared by the screen tests, by their English labels.

export const getCards = (page) => page.getByTestId('notice-card').filter({ visible: true });

export const getEventRows = (page) => page.getByTestId('event-row').filter({ visible: true });

export const getCard = (page, title) => getCards(page).filter({ hasText: title });

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });

export const getChip = (scope, name) => scope.getByRole('checkbox', { name, exact: typeof name === 'string' });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function applyFilters(page, chipNames) {
  await getButton(page, /^Filters/).click();
  const sheet = page.getByRole('dialog');
  for (const name of chipNames) await getChip(sheet, name).click();
  await getButton(sheet, /^Apply/).click();
}

/** Drags horizontally through the centre of `locator`; a negative `distance` is to the left. */
export async function swipeElement(locator, distance) {
  const { mouse } = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.move(x + (width - distance) / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + (width + distance) / 2, y + height / 2, { steps: 10 });
  await mouse.up();
}

/** Enlarges the text of pages opened afterwards, as the browser's font size setting does. */
export const setTextScale = (page, scale) =>
  page.addInitScript(
    (fontSize) => {
      window.addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = fontSize));
    },
    `${scale * 100}%`,
  );
