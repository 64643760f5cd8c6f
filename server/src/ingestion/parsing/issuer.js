import { normalizeField, parseText } from './text.js';

const AGENCY_PATTERNS = {
  LH: /한국토지주택공사|^LH(?![A-Z])/,
  GH: /경기(주택)?도시공사|^GH$/,
  HUG: /주택도시보증공사|^HUG$/,
};

/** Returns `LH`, `GH` or `HUG` for those agencies and their branches, otherwise the first member of a consortium. */
export function parseIssuer(value) {
  const normalizedName = normalizeField(value).toUpperCase();
  const agency = Object.keys(AGENCY_PATTERNS).find((key) => AGENCY_PATTERNS[key].test(normalizedName));
  return agency ?? parseText(value)?.replace(/ ?,.+/, ' 외') ?? null;
}

export const isPublicIssuer = (value) =>
  /(주택|도시|개발|관광|보증)공사|^(LH|GH|SH)(?![A-Z가-힣])/.test(parseText(value));
