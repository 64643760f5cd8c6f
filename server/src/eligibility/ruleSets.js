// The dated rule data of GET /eligibility-rules. docs/eligibility.md explains how to add a year.
import { encodeRuleSet, RULE_FORMAT_VERSION } from '@munpae/domain';
import { DOCUMENTS } from './documents.js';
import { convertToFormat1 } from './format1.js';
import { GEOGRAPHY } from './geography.js';
import { createHappyProgram } from './programs/happy.js';
import { createLongTermJeonsePrograms } from './programs/longTermJeonse.js';
import { createLowIncomePrograms, SENIOR_WELFARE_PROGRAM } from './programs/lowIncome.js';
import { createIntegratedProgram, createNationalPrograms } from './programs/national.js';
import { createLeasePrograms, createPurchasedPrograms, YOUTH_LEASE_PROGRAM } from './programs/purchased.js';
import { createSalePrograms } from './programs/sales.js';
import { UNRESTRICTED_PROGRAMS } from './programs/unrestricted.js';
import { createYouthSafePrograms } from './programs/youthSafe.js';
import { citeConfirmed, citeSingle, DRAFT_CITATION } from './ruleBuilders.js';
import { createSelectionTables } from './selection/index.js';

const SHARED_FIELDS = {
  formatVersion: RULE_FORMAT_VERSION,
  childBonusFrom: '2023-03-28',
  // From 2025 to 2026 the income rows rose by up to 7.1%, and the asset limits changed by up to 3.8%.
  expiry: { marginPercent: 10, maxMonths: 12 },
  // Matched against the title and the programme name, whatever their spacing.
  variantKeywords: {
    restricted: [
      ...['산업단지', '산단', '일자리연계', '지역전략산업', '창업', '예술인', '중소기업', '근로자', '기숙사'],
      ...['주거약자', '고령자복지', '주민', '이주자', '기존임차인'],
      ...['특화', '맞춤형', '자립준비', '장기미임대', '매입임대리츠', '든든주택', '집주인'],
      // This complex recruits seniors only in some rounds and every adult in others, under one title.
      '김제하동',
    ],
    restrictedNames: ['고령자복지', '주거약자용'],
    relaxed: ['완화', '배제', '대상확대', '유주택'],
    nonStandard: ['잔여세대', '추가', '무순위', '선착순', '부도매입', '천원주택', '주거복지동'],
  },
  invitationWindowKeywords: ['사전청약', '기관추천', '협의양도', '국가유공자', '철거민'],
  // Benefits end at 50% of the median, after a deduction of 30% of earnings and a fixed sum for young earners.
  maxBenefitIncome: { table: 'MEDIAN', percent: 90, sizeBonusPercents: [10, 10, 10] },
  geography: GEOGRAPHY,
  documents: DOCUMENTS,
};

/** Adds the shared fields, and the selection tables that `programs` use. */
function createRuleSet({ limits, ...fields }) {
  const usedIds = fields.programs
    .flatMap((program) => [program, ...program.categories])
    .flatMap(({ selectionIds = [] }) => selectionIds.flat());
  const tables = Object.entries(createSelectionTables(limits)).filter(([id]) => usedIds.includes(id));
  return { ...SHARED_FIELDS, ...fields, selectionTables: Object.fromEntries(tables) };
}

function createRuleSet2025({ carKrw, ...period }) {
  const limits = {
    studentAssetsKrw: [104_000_000],
    youthAssetsKrw: [254_000_000],
    householdAssetsKrw: [337_000_000],
    carKrw,
  };
  return createRuleSet({
    ...period,
    year: 2025,
    limits,
    incomeTables: {
      RENTAL: {
        amountsKrw: [3_598_164, 5_477_003, 7_626_973, 8_578_088, 9_031_048, 9_733_086],
        extraPersonKrw: 702_038,
        ...citeSingle('NOTICE_DRAFTS', 'INCOME_2025'),
      },
    },
    programs: [
      createHappyProgram(limits, DRAFT_CITATION),
      ...createNationalPrograms(limits, DRAFT_CITATION),
      YOUTH_LEASE_PROGRAM,
    ],
  });
}

const LARGE_HOUSEHOLD_INCOMES_2026 = [8_802_202, 9_326_985, 9_906_263, 10_485_541, 11_064_819];

// Each list holds the amounts for 0, 1 and 2 or more qualifying children as printed: they are not exact multiples.
const LIMITS_2026 = {
  studentAssetsKrw: [108_000_000, 119_000_000, 130_000_000],
  permanentAssetsKrw: [245_000_000, 270_000_000, 294_000_000],
  youthAssetsKrw: [251_000_000, 276_000_000, 301_000_000],
  householdAssetsKrw: [345_000_000, 379_000_000, 413_000_000],
  newlywedType2AssetsKrw: [362_000_000, 396_000_000, 431_000_000],
  longTermAssetsKrw: {
    LH: [417_000_000, 459_000_000, 501_000_000],
    GH: [417_000_000, 459_000_000, 500_000_000],
    SH: [662_000_000, 728_000_000, 794_000_000],
  },
  carKrw: [45_420_000, 49_960_000, 54_510_000],
  realEstateKrw: [215_500_000, 237_050_000, 258_600_000],
  newlywedHopeAssetsKrw: [362_000_000, 397_000_000, 431_000_000],
  profitSharingYouthAssetsKrw: [276_000_000],
  parentAssetsKrw: 1_035_000_000,
};

/** Returns every programme in matching order. */
const createPrograms = (limits) => [
  SENIOR_WELFARE_PROGRAM,
  createHappyProgram(limits),
  ...createNationalPrograms(limits),
  createIntegratedProgram(limits),
  ...createPurchasedPrograms(limits),
  YOUTH_LEASE_PROGRAM,
  ...createLeasePrograms(limits),
  ...createLowIncomePrograms(limits),
  ...createLongTermJeonsePrograms(limits),
  ...createYouthSafePrograms(limits),
  ...UNRESTRICTED_PROGRAMS,
  ...createSalePrograms(limits),
];

const RULE_SET_2026 = createRuleSet({
  effectiveFrom: '2026-03-24',
  effectiveUntil: '2027-02-14',
  year: 2026,
  limits: LIMITS_2026,
  incomeTables: {
    RENTAL: {
      amountsKrw: [3_813_363, 5_866_270, 8_168_429, ...LARGE_HOUSEHOLD_INCOMES_2026],
      extraPersonKrw: 579_278,
      ...citeConfirmed('LH_INJE', 'SH_HAPPY', 'MYHOME_GUIDE', 'MYHOME_INCOME'),
    },
    // Sales have one row for up to three people.
    SALE: {
      amountsKrw: [7_533_763, 7_533_763, 7_533_763, ...LARGE_HOUSEHOLD_INCOMES_2026],
      extraPersonKrw: 579_278,
      ...citeConfirmed('LH_SALES', 'MYHOME_INCOME'),
    },
    MEDIAN: {
      amountsKrw: [2_564_238, 4_199_292, 5_359_036, 6_494_738, 7_556_719, 8_555_952, 9_515_150],
      extraPersonKrw: 959_198,
      ...citeConfirmed('LH_INTEGRATED', 'GYEONGNAM_INTEGRATED'),
      // No housing notice with this table has been seen, so an income between the two limits needs review.
      revision: {
        effectiveFrom: '2027-01-01',
        effectiveUntil: '2027-12-31',
        amountsKrw: [2_736_042, 4_480_645, 5_718_091, 6_929_885, 8_063_019, 9_129_201, 10_152_665],
        extraPersonKrw: 1_023_464,
        sourceIds: ['MEDIAN_2027'],
      },
    },
  },
  programs: createPrograms(LIMITS_2026),
});

/**
 * The rule sets with their `sourceIds`, which are keys of RULE_SOURCES in sources.js. Both dates of a set are inclusive
 * posting dates. Agencies change tables on different days, hence the gaps.
 */
export const CITED_RULE_SETS = [
  // Notices of March to August 2025 print one car limit, and a notice of 6 November another.
  createRuleSet2025({ effectiveFrom: '2025-03-13', effectiveUntil: '2025-11-05', carKrw: [38_030_000] }),
  createRuleSet2025({ effectiveFrom: '2025-11-06', effectiveUntil: '2026-02-26', carKrw: [45_630_000] }),
  RULE_SET_2026,
];

const omitSourceIds = (ruleSet) =>
  JSON.parse(JSON.stringify(ruleSet, (key, value) => (key === 'sourceIds' ? undefined : value)));

/** The rule sets that the API serves. No app reads `sourceIds`. */
export const RULE_SETS = [
  omitSourceIds(convertToFormat1(RULE_SET_2026)),
  ...CITED_RULE_SETS.map(omitSourceIds).map(encodeRuleSet),
];
