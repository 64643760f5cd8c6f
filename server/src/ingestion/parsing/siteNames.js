const GENERIC_NAME_PATTERN =
  /행복주택|(국민|영구|통합공공|공공)임대(주택)?|아파트|블[록럭]|단지|지구|BL|LH|[^가-힣A-Z\d]/g;

const getSiteKey = (siteName) => (siteName ?? '').toUpperCase().replace(GENERIC_NAME_PATTERN, '');

// `A1` must not match `A14`.
const containsKey = (key, part) => part !== '' && new RegExp(`${part}(?!\\d)`).test(key);

/** Whether one name of a complex contains the other, apart from punctuation and words such as 블록 or 행복주택. */
export function matchesSiteName(firstName, secondName) {
  const [firstKey, secondKey] = [firstName, secondName].map(getSiteKey);
  return containsKey(firstKey, secondKey) || containsKey(secondKey, firstKey);
}
