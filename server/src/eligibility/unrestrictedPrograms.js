import {
  citeConfirmed,
  citeSingle,
  createManualRule,
  createResidenceRule,
  createRule,
  DRAFT_CITATION,
} from './ruleBuilders.js';

const HUG_CITATION = citeConfirmed('HUG_NEWS', 'HUG_NOTICE');
const LH_NAMES = ['LH', '한국토지주택공사'];

const createCategories = (rules) => [
  { id: 'GENERAL', label: { ko: '일반', en: 'General' }, membershipRules: [], rules },
];

/** Programmes without income or asset limits. */
export const UNRESTRICTED_PROGRAMS = [
  {
    id: 'HUG_JEONSE',
    label: { ko: 'HUG 든든전세', en: 'HUG secure jeonse' },
    matchers: [{ housingType: 'SECURE_JEONSE', issuers: ['HUG', '주택도시보증공사'] }],
    categories: createCategories([
      createRule('OWNERSHIP', { scope: 'HOUSEHOLD' }, HUG_CITATION),
      createManualRule('거주 지역 제한이 있는지', 'Whether a residence condition applies', citeSingle('HUG_NOTICE')),
    ]),
  },
  {
    id: 'LH_JEONSE',
    label: { ko: 'LH 든든전세', en: 'LH secure jeonse' },
    matchers: [{ housingType: 'SECURE_JEONSE', issuers: LH_NAMES }],
    categories: createCategories([
      createRule('OWNERSHIP', { scope: 'HOUSEHOLD' }, DRAFT_CITATION),
      createResidenceRule(DRAFT_CITATION),
    ]),
  },
  {
    id: 'PRIVATE_SALE',
    label: { ko: '오피스텔·도시형생활주택 분양', en: 'Officetel and urban-type sale' },
    // LH sets its own conditions when it sells vacant units of these types.
    matchers: ['OFFICETEL', 'URBAN'].map((housingType) => ({
      housingType,
      excludedTenure: 'RENTAL',
      excludedKeywords: ['임대', '공가', '매각'],
    })),
    categories: createCategories([
      createRule('AGE', { min: 19 }, citeSingle('PRIVATE_SALE_SUMMARY')),
      createManualRule(
        '청약 신청금과 지역 거주자 우선 배정이 있는지',
        'Whether an application deposit or a quota for local residents applies',
        citeSingle('OFFICETEL_NOTICE'),
      ),
    ]),
  },
];
