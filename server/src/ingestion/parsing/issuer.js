import { SOURCE_DEFINITIONS } from '../sources/definitions.js';
import { normalizeField, parseText } from './text.js';

const AGENCIES = SOURCE_DEFINITIONS.filter(({ role }) => role === 'AGENCY');
const AGENCY_NAMES = AGENCIES.map(({ source }) => source).join('|');
const PUBLIC_ISSUER_PATTERN = new RegExp(`(주택|도시|개발|관광|보증)공사|^(${AGENCY_NAMES})(?![A-Z가-힣])`);
const AGENCY_KEY_PATTERN = new RegExp(`^(?:${AGENCY_NAMES})$|[가-힣]+공사`);

/** Returns the source name of an agency or of its branch, otherwise the first member of a consortium. */
export function parseIssuer(value) {
  const normalizedName = normalizeField(value).toUpperCase();
  const agency = AGENCIES.find(({ issuerPattern }) => issuerPattern.test(normalizedName));
  return agency?.source ?? parseText(value)?.replace(/ ?,.+/, ' 외') ?? null;
}

export const isPublicIssuer = (value) => PUBLIC_ISSUER_PATTERN.test(parseText(value));

/** Returns the public corporation that a parsed issuer names, for comparing records, or undefined. */
export const getAgencyKey = (issuer) => issuer?.match(AGENCY_KEY_PATTERN)?.[0];
