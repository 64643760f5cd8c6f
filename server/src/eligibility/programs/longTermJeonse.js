import {
  CHILD_BONUS,
  citeConfirmed,
  citeSingle,
  createAssetRules,
  createHouseholdOwnershipRule,
  createIncomeRule,
  createResidenceRule,
  createRule,
  createSeoulResidenceRule,
  HAS_EXCEPTIONS,
  ISSUERS,
  SIZE_BONUS,
} from '../ruleBuilders.js';
import { MEANS_TEST_DOCUMENT_IDS, createGeneralCategory, createNewlywedCategory, splitByArea } from './categories.js';

const LH_CITATION = citeSingle('LH_LONG_TERM');
const GH_CITATION = citeConfirmed('GH_LONG_TERM_1', 'GH_LONG_TERM_2');
const SH_CITATION = citeConfirmed('SH_LONG_TERM_51', 'SH_LONG_TERM_52');
const MIRINAE_CITATION = citeConfirmed('SH_MIRINAE_9', 'SH_MIRINAE_8');

const GH_NOTE = {
  ko: '소득 한도는 공고마다 달라서, 확인된 것 중 가장 낮은 70%를 보여 드려요.',
  en: 'Each notice sets its own income limit; this is the lowest one seen, 70%.',
};

const createRules = (incomeRule, assets, citation) => [
  createHouseholdOwnershipRule(citation),
  incomeRule,
  ...createAssetRules(assets, citation),
];

/** `percentPairs` holds `[percent, dualIncomePercent]` for homes up to 60 m² and for larger ones. */
function createAreaCategories({ citation, percentPairs, bonuses, assets, otherRules = [], createCategory }) {
  const categories = percentPairs.map(([percent, dualIncomePercent]) => {
    const incomeRule = createIncomeRule({ percent, dualIncomePercent, ...bonuses }, citation);
    const rules = [...createRules(incomeRule, assets, citation), ...otherRules];
    return (createCategory ?? createGeneralCategory)(citation, { rules });
  });
  return splitByArea(...categories);
}

const createProgram = (id, ko, en, matcher, categories) => ({
  id,
  label: { ko, en },
  matchers: [{ rentalProgram: 'LONG_TERM_JEONSE', ...matcher }],
  oftenHasLargeHomes: true,
  documentIds: [...MEANS_TEST_DOCUMENT_IDS, 'RESIDENCE_HISTORY', 'SUBSCRIPTION_RANK'],
  categories,
});

export function createLongTermJeonsePrograms({ longTermAssetsKrw, carKrw }) {
  const getAssets = (issuer) => ({ assetsKrw: longTermAssetsKrw[issuer], carKrw });
  const mirinaeCategories = createAreaCategories({
    citation: MIRINAE_CITATION,
    percentPairs: [
      [120, 180],
      [150, 200],
    ],
    assets: getAssets('SH'),
    otherRules: [
      createResidenceRule('PROVINCE', MIRINAE_CITATION),
      // The profile's answer covers the household, and the rule only the couple.
      createRule('QUANTITY', { quantity: 'yearsSinceOwnership', min: 5 }, MIRINAE_CITATION, HAS_EXCEPTIONS),
    ],
    createCategory: (citation, fields) => createNewlywedCategory(citation, { admitsYoungChild: false, ...fields }),
  });
  const seoulCategories = createAreaCategories({
    citation: SH_CITATION,
    percentPairs: [
      [105, 140],
      [150, 200],
    ],
    bonuses: { ...CHILD_BONUS, dualIncomeChildBonusPercents: [0] },
    assets: getAssets('SH'),
    otherRules: [createSeoulResidenceRule(SH_CITATION)],
  });
  const lhCategories = createAreaCategories({
    citation: LH_CITATION,
    percentPairs: [
      [100, 120],
      [120, 140],
    ],
    bonuses: { ...SIZE_BONUS, ...CHILD_BONUS },
    assets: getAssets('LH'),
  });
  const ghIncomeRule = createIncomeRule({ percent: 70, ...SIZE_BONUS, ...CHILD_BONUS }, GH_CITATION, HAS_EXCEPTIONS);
  const ghCategory = createGeneralCategory(GH_CITATION, {
    rules: createRules(ghIncomeRule, getAssets('GH'), GH_CITATION),
  });
  const mirinaeMatcher = { keywords: ['미리내집', '장기전세주택Ⅱ', '장기전세주택II'] };
  const seoulMatcher = { issuers: ISSUERS.SH, excludedKeywords: ['장기전세주택2', '장기전세2'] };
  return [
    createProgram('MIRINAE', '미리내집', 'Mirinae long-term jeonse', mirinaeMatcher, mirinaeCategories),
    createProgram('SH_LONG_TERM', 'SH 장기전세', 'SH long-term jeonse', seoulMatcher, seoulCategories),
    createProgram('LH_LONG_TERM', 'LH 장기전세', 'LH long-term jeonse', { issuers: ISSUERS.LH }, lhCategories),
    {
      ...createProgram('GH_LONG_TERM', 'GH 장기전세', 'GH long-term jeonse', { issuers: ISSUERS.GH }, [ghCategory]),
      note: GH_NOTE,
    },
  ];
}
