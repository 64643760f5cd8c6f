import { getRentalProgram, HOUSING_TYPES, listOffers, listTraits, RENTAL_PROGRAMS } from '@munpae/domain';

// Sales whose listed price is not what the buyer pays at first, or does not buy the whole home.
const PRICE_TERM_PATTERNS = {
  SHARED_EQUITY: /지분\s*적립/,
  LAND_LEASE: /토지\s*임대부/,
  PROFIT_SHARING: /이익\s*공유|나눔형/,
};

const TERM_PATTERNS = {
  ...PRICE_TERM_PATTERNS,
  SALE_CONVERSION: /(^|[^비])분양\s*전환/,
  SPECIAL_SUPPLY: /특별\s*공급/,
  PRIORITY_SUPPLY: /우선\s*공급/,
  GENERAL_SUPPLY: /일반\s*공급/,
  PRE_SUBSCRIPTION: /사전\s*청약|본청약/,
  LOCAL_PRIORITY: /해당\s*지역|기타\s*지역/,
  UNRANKED: /무순위|잔여\s*세대/,
  FIRST_COME: /선착순/,
  RENT_TIER: /(^|[^가-힣])[가나]군|\d구간/,
  SUBSCRIPTION_ACCOUNT: /청약\s*(통장|저축)/,
};

const TRAITS = ['WAITING_LIST', 'RELAXED', 'ROLLING'];
const COMMON_TERMS = ['NON_HOMEOWNING_HOUSEHOLD', 'RANK', 'AVERAGE_INCOME', 'EXCLUSIVE_AREA'];
const SALE_TERMS = ['SPECIAL_SUPPLY', 'GENERAL_SUPPLY', 'SUBSCRIPTION_ACCOUNT'];

export const GLOSSARY_TERMS = [
  ...HOUSING_TYPES,
  ...RENTAL_PROGRAMS,
  ...TRAITS,
  ...Object.keys(TERM_PATTERNS),
  ...COMMON_TERMS,
  'MEDIAN',
];

/** Returns the catalog keys that may hold the name of a term. Programmes and traits keep the name that cards show. */
export const listTermNameKeys = (term) => [
  `glossary.term.${term}`,
  `housingType.${term}`,
  `program.${term}`,
  `trait.${term}`,
];

// A rental can be named after a kind of sale, as 토지임대부 사회주택 is.
const listMatchingTerms = (patterns, { tenure }, text) =>
  Object.keys(patterns).filter(
    (term) => patterns[term].test(text) && !(tenure === 'RENTAL' && term in PRICE_TERM_PATTERNS),
  );

/** Returns the term that must accompany the notice's price, or undefined. */
export const findPriceTerm = (notice) =>
  listMatchingTerms(PRICE_TERM_PATTERNS, notice, `${notice.title} ${notice.programName}`)[0];

/** Returns the notice's programme, then the other elements of GLOSSARY_TERMS that its card uses. */
export function listNoticeTerms(notice) {
  const offers = listOffers(notice);
  const labels = [...notice.applicationWindows, ...offers].map(({ label }) => label);
  const text = [
    notice.title,
    notice.programName,
    labels,
    notice.eligibility,
    notice.cautions,
    notice.leaseTerms,
  ].join();
  return [
    ...new Set([
      getRentalProgram(notice) ?? notice.housingType,
      ...listTraits(notice).filter((trait) => TRAITS.includes(trait)),
      ...listMatchingTerms(TERM_PATTERNS, notice, text),
      ...(notice.housingType === 'PUBLIC_SALE' ? SALE_TERMS : []),
      ...(offers.some(({ basis }) => basis === 'MEDIAN') ? ['MEDIAN'] : []),
      ...COMMON_TERMS,
    ]),
  ];
}
