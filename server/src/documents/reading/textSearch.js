/**
 * @typedef {{ value: unknown, page: number, otherPageItems?: Finding[] }} Finding A fact and the page that states it.
 *   `otherPageItems` are the elements of a list `value` that another page states
 * @typedef {{ text: string, groups: string[], before: string, after: string, page: number }} TextMatch
 */

const CONTEXT_LENGTH = 160;
const TITLE_LENGTH = 200;
const SENTENCE_BOUNDARY_PATTERN = /[■□▪▫◽•○●※]|니다\./;

/**
 * Returns each match of the global `pattern` in the pages of a Layout, with the text around it.
 *
 * @returns {TextMatch[]}
 */
export const searchPages = (pages, pattern) =>
  // `matchAll` copies its pattern, which costs more than searching a page.
  pages
    .filter(({ key }) => key.search(pattern) >= 0)
    .flatMap(({ key, number }) =>
      [...key.matchAll(pattern)].map((match) => {
        const endIndex = match.index + match[0].length;
        return {
          text: match[0],
          groups: match.slice(1),
          before: key.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index),
          after: key.slice(endIndex, endIndex + CONTEXT_LENGTH),
          page: number,
        };
      }),
    );

/** Returns the part of a match's sentence or list item that precedes it. */
export const getSentenceStart = ({ before }) => before.split(SENTENCE_BOUNDARY_PATTERN).at(-1);

/** Returns the opening of the document, which names its programme. */
export const getTitle = (pages) => pages.find(({ key }) => key)?.key.slice(0, TITLE_LENGTH) ?? '';

/** Returns `value` as stated by `match`, or undefined without a match. */
export const createFinding = (value, match) => match && { value, page: match.page };

/** Returns the first of `findings` if all of them have the same value. */
export const findUnanimous = (findings) =>
  findings.every(({ value }) => String(value) === String(findings[0].value)) ? findings[0] : undefined;
