import { createNotice } from './notices.js';

export const createUnitType = (fields) => ({ siteName: '새빛마을', applicantGroups: [], amounts: [], ...fields });

export const createRent = (depositKrw, monthlyRentKrw, fields) => ({
  depositKrw,
  monthlyRentKrw,
  basis: 'EXACT',
  ...fields,
});

const SMALL_TYPE = { name: '16A', areaM2: 16.9, units: 180, applicantGroups: ['YOUTH', 'STUDENT'] };
const SENIOR_TYPE = { name: '26B', areaM2: 26.8, units: 50, applicantGroups: ['ELDERLY'] };
const LARGE_TYPE = { name: '36A', areaM2: 36.7, units: 120, applicantGroups: ['NEWLYWED'] };
const GROUPS = ['YOUTH', 'NEWLYWED', 'STUDENT', 'ELDERLY'];

/** Returns a rental with unit types per group, whose only amounts are a portal's minimum for the complex. */
export const createComplexMinimumNotice = (overrides) =>
  createNotice({
    applicantGroups: GROUPS,
    unitTypes: [
      ...[SMALL_TYPE, SENIOR_TYPE, LARGE_TYPE].map(createUnitType),
      createUnitType({ amounts: [createRent(32_000_000, 140_000, { basis: 'MINIMUM' })] }),
    ],
    ...overrides,
  });

/** Returns the same rental after its document was read. */
export function createDocumentedNotice(overrides) {
  const createTier = (label, group, ...amountsKrw) =>
    createRent(...amountsKrw, { label, applicantGroups: [group], documentPage: 7 });
  const smallTiers = [
    createTier('대학생', 'STUDENT', 32_000_000, 140_000),
    createTier('청년(소득 없음)', 'YOUTH', 32_000_000, 140_000),
    createTier('청년(소득 있음)', 'YOUTH', 54_000_000, 216_480),
  ];
  return createNotice({
    applicantGroups: GROUPS,
    unitTypes: [
      createUnitType({ ...SMALL_TYPE, amounts: smallTiers }),
      createUnitType({ ...SENIOR_TYPE, amounts: [createTier('고령자', 'ELDERLY', 86_000_000, 344_000)] }),
      createUnitType({ ...LARGE_TYPE, amounts: [createTier('신혼부부', 'NEWLYWED', 120_000_000, 480_000)] }),
    ],
    document: { url: 'https://notices.example/1001.pdf', pages: { applyEndTime: 12, depositMinKrw: 7 } },
    ...overrides,
  });
}

/** Returns a rental whose lowest deposit and lowest rent belong to different complexes. */
export const createTwoComplexNotice = (overrides) =>
  createNotice({
    housingType: 'NATIONAL_RENTAL',
    programName: '국민임대',
    depositMinKrw: 6_100_000,
    monthlyRentMinKrw: 88_000,
    unitTypes: [
      createUnitType({ siteName: '솔내1단지', amounts: [createRent(23_000_000, 88_000, { basis: 'MINIMUM' })] }),
      createUnitType({ siteName: '한울2단지', amounts: [createRent(6_100_000, 121_900, { basis: 'MINIMUM' })] }),
    ],
    ...overrides,
  });

/** Returns a jeonse notice with the distribution of its deposits, overall and per district. */
export function createMedianNotice(overrides) {
  const createRow = (siteName, units, deposits) =>
    createUnitType({
      siteName,
      units,
      areaM2: 20.5,
      areaMaxM2: 59.2,
      amounts: ['MINIMUM', 'MEDIAN', 'MAXIMUM'].map((basis, index) => ({ depositKrw: deposits[index] * 1e6, basis })),
    });
  return createNotice({
    housingType: 'SECURE_JEONSE',
    depositMinKrw: 80_000_000,
    monthlyRentMinKrw: null,
    unitTypes: [
      createRow(null, 300, [80, 185, 290]),
      createRow('강서구', 200, [110, 190, 290]),
      createRow('금천구', 100, [80, 160, 240]),
    ],
    ...overrides,
  });
}
