// SH gives a notice no identifier that its posts share. Records that link to one of these derived aliases are joined.
import { normalizeField } from '../../parsing/text.js';

/** A correction or a duplicate is a new post with the title and date of the first. Equal titles alone recur weekly. */
export const getNoticeAlias = ({ title, postedAt }) =>
  `SH:${postedAt}/${normalizeField(title).replace(/\([\d. ]*(공고)?\)|[^가-힣\w-]/g, '')}`;

/** The city's portal lists each round of SH's 청년안심주택 under a title of its own, and does not link to the post. */
export function getYouthRoundAlias({ title, postedAt }) {
  const [, year, round] = normalizeField(title).match(/(\d{4}) ?년.*?(\d+) ?차/) ?? [];
  return `SEOUL_YOUTH:public/${year ? `${year}-${round}` : postedAt}`;
}
