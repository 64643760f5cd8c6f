import {
  citeConfirmed,
  citeSingle,
  createHouseholdOwnershipRule,
  createManualRule,
  createResidenceRule,
  createRule,
  HAS_EXCEPTIONS,
  ISSUERS,
} from '../ruleBuilders.js';
import { createGeneralCategory } from './categories.js';

const HUG_CITATION = citeConfirmed('HUG_NEWS', 'HUG_NOTICE');
const LH_CITATION = citeConfirmed('LH_JEONSE_GYEONGNAM', 'LH_JEONSE_DAEJEON');
const TEN_YEAR_CITATION = citeConfirmed('LH_TEN_YEAR_PYEONGTAEK', 'LH_TEN_YEAR_GURI');
const FIFTY_YEAR_CITATION = citeConfirmed('LH_FIFTY_YEAR_DAEJEON', 'LH_FIFTY_YEAR_DONGHAE');

const createTenantCategories = (citation, ...rules) => [
  createGeneralCategory(citation, { rules: [createHouseholdOwnershipRule(citation), ...rules] }),
];

/** Programmes without income or asset limits. */
export const UNRESTRICTED_PROGRAMS = [
  {
    id: 'HUG_JEONSE',
    label: { ko: 'HUG 든든전세', en: 'HUG secure jeonse' },
    matchers: [{ housingType: 'SECURE_JEONSE', issuers: ISSUERS.HUG }],
    selectionIds: ['LOTTERY'],
    documentIds: ['FINANCIAL_CONSENT', 'CHILD_CERTIFICATE'],
    categories: createTenantCategories(HUG_CITATION),
  },
  {
    id: 'LH_JEONSE',
    label: { ko: 'LH 든든전세', en: 'LH secure jeonse' },
    matchers: [{ housingType: 'SECURE_JEONSE', issuers: ISSUERS.LH }],
    selectionIds: ['SECURE_JEONSE_POINTS'],
    // Some notices waive the area without a marker in the title.
    categories: createTenantCategories(LH_CITATION, createResidenceRule('PURCHASE_AREA', LH_CITATION, HAS_EXCEPTIONS)),
  },
  {
    id: 'FIFTY_YEAR',
    label: { ko: '50년 공공임대', en: '50-year public rental' },
    matchers: [{ rentalProgram: 'PUBLIC_RENTAL', keywords: ['50년'] }],
    documentIds: ['NON_HOMEOWNER_PLEDGE', 'SUBSCRIPTION_RANK'],
    // Residence varies from the city to none, and some notices have a rank without an account.
    categories: createTenantCategories(
      FIFTY_YEAR_CITATION,
      createResidenceRule('CITY', FIFTY_YEAR_CITATION, HAS_EXCEPTIONS),
      createRule('SUBSCRIPTION', { minPaymentCount: 1 }, FIFTY_YEAR_CITATION, HAS_EXCEPTIONS),
    ),
  },
  {
    id: 'TEN_YEAR',
    label: { ko: '10년 공공임대 예비입주자', en: '10-year public rental waiting list' },
    matchers: [{ rentalProgram: 'PUBLIC_RENTAL', keywords: ['10년'], requiredKeywords: ['예비'] }],
    categories: createTenantCategories(
      TEN_YEAR_CITATION,
      createResidenceRule('AREA', TEN_YEAR_CITATION, HAS_EXCEPTIONS),
      createManualRule(
        '재당첨 제한이나 청약통장 요건이 있는지',
        'Whether a bar from a previous win or an account condition applies',
        TEN_YEAR_CITATION,
      ),
    ),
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
    selectionIds: ['LOTTERY'],
    omitsCommonDocuments: true,
    categories: [
      createGeneralCategory(citeSingle('PRIVATE_SALE_SUMMARY'), {
        rules: [
          createManualRule(
            '청약 신청금과 지역 거주자 우선 배정이 있는지',
            'Whether an application deposit or a quota for local residents applies',
            citeSingle('OFFICETEL_NOTICE'),
          ),
        ],
      }),
    ],
  },
];
