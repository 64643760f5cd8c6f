import { listLines, removeBullet } from '../../parsing/prose.js';

const HEADING_BULLET_PATTERN = /^[□■▣◆◇▶]/;

/** Splits `label : value` at the first colon that is not part of a time. */
export function splitLabel(line) {
  const [, label, value] = line.match(/^(.*?\D) ?: ?(.*)$/) ?? [];
  return label ? { label: label.trim(), value } : { label: null, value: line };
}

/**
 * Returns the lines of the 안내사항 section whose heading matches, without bullets: the text after the heading's colon,
 * then the lines up to the next heading.
 */
export function listSectionLines(guidance, headingPattern) {
  const lines = listLines(guidance);
  const parseHeading = (line) =>
    splitLabel(`${removeBullet(line).replace(/^\d+\. /, '')}${line.includes(':') ? '' : ':'}`);
  const headingIndex = lines.findIndex((line) => headingPattern.test(parseHeading(line).label?.replaceAll(' ', '')));
  if (headingIndex < 0) return [];

  const heading = lines[headingIndex];
  const followingLines = lines.slice(headingIndex + 1);
  const hasBullet = (line) => removeBullet(line) !== line;
  const isSameLevel = (line) => (hasBullet(heading) ? line[0] === heading[0] : !hasBullet(line));
  const endIndex = followingLines.findIndex((line) => HEADING_BULLET_PATTERN.test(line) || isSameLevel(line));
  const sectionLines = endIndex < 0 ? followingLines : followingLines.slice(0, endIndex);
  const isFootnote = (line) => /^[※*]/.test(line);
  const contentLines = sectionLines.filter((line) => !isFootnote(line)).map(removeBullet);
  return [parseHeading(heading).value, ...contentLines].filter(Boolean);
}
