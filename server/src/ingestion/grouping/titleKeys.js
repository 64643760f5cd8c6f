// A portal can drop or curl the apostrophe of an abbreviated year, as in '26.
const SPACING_AND_APOSTROPHES = /[\s\u200b-\u200d'‘’`]/g;
const BLOCK_ID = String.raw`[A-Z]{0,2}[- ]?\d+(?:-\d+)?`;
const BLOCK_LIST = new RegExp(String.raw`((?:${BLOCK_ID} ?[,·ㆍ] ?)*${BLOCK_ID}) ?(?:블록|블럭|BL)`, 'g');
const GENERIC_WORDS = /신혼희망타운|공공분양(?:주택)?|(?:공공주택|택지개발(?:사업)?)?지구(?: ?내)?/g;
const LAST_WORD = /([가-힣]{2,}\d*)[^가-힣\d]*$/;

/** Returns the comparison form of a title whose revision markers are already removed. Other brackets stay. */
export const normalizeTitle = (title) => title.normalize('NFKC').replace(SPACING_AND_APOSTROPHES, '');

const matchBlockLists = (text) => [...text.toUpperCase().matchAll(BLOCK_LIST)];

/** Returns `A1` for `A-1블록`, `A01BL` and `a1 블럭`, `A2,A4` for `A-2, A-4블록`, and null if `text` names no block. */
export function getBlockToken(text) {
  const blockIds = matchBlockLists(text)
    .flatMap(([, blockList]) => blockList.split(/[,·ㆍ]/))
    .map((blockId) => blockId.trim().replace(/^([A-Z]*)[- ]?0*/, '$1'));
  return [...new Set(blockIds)].sort().join(',') || null;
}

/** Returns the word before the first block, such as `시흥거모` in `시흥거모지구 S-1블록`, or null. */
export function getProjectName(text) {
  const [match] = matchBlockLists(text);
  return (match && text.slice(0, match.index).replace(GENERIC_WORDS, ' ').match(LAST_WORD)?.[1]) ?? null;
}

/** Whether `text` names the project. `남양주왕숙2` does not name `남양주왕숙`. */
export const includesProjectName = (text, projectName) =>
  new RegExp(String.raw`${[...projectName].join(' ?')}(?!\d)`).test(text);
