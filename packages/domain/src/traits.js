const TRAIT_PATTERNS = {
  WAITING_LIST: /예비\s*(입주자|자)/,
  RELAXED: /완화/,
  // The leading class excludes place names such as 여수시.
  ROLLING: /(^|[^가-힣])(상시|수시)|(^|[^여])(상시|수시)\s*(모집|접수|계약|공고)/,
};

/** Returns the traits that a title declares: WAITING_LIST, RELAXED and ROLLING. */
export const listTraits = ({ title }) =>
  Object.keys(TRAIT_PATTERNS).filter((trait) => TRAIT_PATTERNS[trait].test(title));

/** `newSince` is the sync cursor at the end of the previous visit, or null on the first visit. */
export const isNewNotice = ({ publishedAt }, newSince) => newSince != null && publishedAt > newSince;
