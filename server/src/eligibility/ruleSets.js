// The dated rule data of GET /eligibility-rules. docs/eligibility.md explains how to add a year.
import { createRentalPrograms } from './rentalPrograms.js';
import { citeConfirmed, citeSingle, DRAFT_CITATION } from './ruleBuilders.js';
import { createSalePrograms } from './salePrograms.js';
import { RULE_SOURCES } from './sources.js';
import { UNRESTRICTED_PROGRAMS } from './unrestrictedPrograms.js';

// Matched against the title and the programme name, whatever their spacing.
const NON_STANDARD_KEYWORDS = [
  ...['잔여세대', '추가', '무순위', '선착순', '부도매입'],
  ...['산업단지', '산단', '일자리연계', '지역전략산업', '창업지원', '중소기업', '근로자', '기숙사'],
  ...['주거약자', '고령자복지', '배제', '대상확대', '유주택', '주민', '이주자'],
];

function createRuleSet(fields) {
  const serializedFields = JSON.stringify(fields);
  const citedSources = Object.entries(RULE_SOURCES).filter(([sourceId]) => serializedFields.includes(`"${sourceId}"`));
  return {
    formatVersion: 1,
    childBonusFrom: '2023-03-28',
    nonStandardKeywords: NON_STANDARD_KEYWORDS,
    invitationWindowKeywords: ['사전청약', '기관추천', '협의양도', '국가유공자', '철거민'],
    ...fields,
    sources: Object.fromEntries(citedSources),
  };
}

// Notices of April and August 2025 print one car limit, and a notice of December another.
const createRuleSet2025 = ({ carKrw, ...period }) =>
  createRuleSet({
    ...period,
    year: 2025,
    incomeTables: {
      RENTAL: {
        amountsKrw: [3_598_164, 5_477_003, 7_626_973, 8_578_088, 9_031_048, 9_733_086],
        extraPersonKrw: 702_038,
        ...citeSingle('NOTICE_DRAFTS', 'INCOME_2025'),
      },
    },
    programs: createRentalPrograms(
      { studentAssetsKrw: [104_000_000], youthAssetsKrw: [254_000_000], householdAssetsKrw: [337_000_000], carKrw },
      DRAFT_CITATION,
    ),
  });

const LARGE_HOUSEHOLD_INCOMES_2026 = [8_802_202, 9_326_985, 9_906_263, 10_485_541, 11_064_819];

// Stored as printed: the amounts for one and two children are not exact multiples of the first.
const LIMITS_2026 = {
  studentAssetsKrw: [108_000_000, 119_000_000, 130_000_000],
  youthAssetsKrw: [251_000_000, 276_000_000, 301_000_000],
  householdAssetsKrw: [345_000_000, 379_000_000, 413_000_000],
  carKrw: [45_420_000, 49_960_000, 54_510_000],
  realEstateKrw: [215_500_000, 237_050_000, 258_600_000],
  newlywedHopeAssetsKrw: [362_000_000, 397_000_000, 431_000_000],
  profitSharingYouthAssetsKrw: [276_000_000],
  parentAssetsKrw: 1_035_000_000,
};

/** Both dates of a rule set are inclusive posting dates. Agencies change tables on different days, hence the gaps. */
export const RULE_SETS = [
  createRuleSet2025({ effectiveFrom: '2025-04-01', effectiveUntil: '2025-11-30', carKrw: [38_030_000] }),
  createRuleSet2025({ effectiveFrom: '2025-12-01', effectiveUntil: '2026-02-26', carKrw: [45_630_000] }),
  createRuleSet({
    effectiveFrom: '2026-03-24',
    effectiveUntil: '2027-02-14',
    year: 2026,
    incomeTables: {
      RENTAL: {
        amountsKrw: [3_813_363, 5_866_270, 8_168_429, ...LARGE_HOUSEHOLD_INCOMES_2026],
        extraPersonKrw: 579_278,
        ...citeConfirmed('LH_INJE', 'SH_HAPPY', 'MYHOME_GUIDE', 'MYHOME_INCOME'),
      },
      // Sales have one row for up to three people. Sources disagree above eight, so there is no `extraPersonKrw`.
      SALE: {
        amountsKrw: [7_533_763, 7_533_763, 7_533_763, ...LARGE_HOUSEHOLD_INCOMES_2026],
        ...citeConfirmed('NOTICE_DRAFTS', 'MYHOME_INCOME'),
      },
    },
    programs: [...createRentalPrograms(LIMITS_2026), ...createSalePrograms(LIMITS_2026), ...UNRESTRICTED_PROGRAMS],
  }),
];
