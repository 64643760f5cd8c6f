// A window is [label, first day, last day], in business days from the start of applications.
const SINGLE_WINDOW = [['', 0, 4]];
const LONG_WINDOW = [['', 0, 9]];
const SALE_WINDOWS = [
  ['사전청약당첨자', 0, 1],
  ['신혼부부특별', 3, 4],
  ['다자녀특별(85㎡이하)', 3, 4],
  ['일반공급(추첨)', 5, 6],
];
const RANK_WINDOWS = [
  ['특별공급', 0, 0],
  ['1순위', 1, 1],
  ['2순위', 2, 2],
];

// A unit type is [exclusive area in m², applicant group, that group's share of the standard amounts].
const SMALL_UNITS = [[24], [33], [46]];
const FAMILY_UNITS = [[59], [74], [84]];
const HAPPY_UNITS = [
  [16, '대학생,청년'],
  [26, '고령자'],
  [26, '주거급여수급자'],
  [44, '신혼부부'],
];
const TIERED_HAPPY_UNITS = [
  [21, '대학생', 0.85],
  [21, '청년', 0.9],
  [26, '주거급여수급자', 0.75],
  [26, '고령자', 0.95],
  [36, '청년', 0.9],
  [36, '신혼부부'],
];

export const createRental = (name, housingType, overrides) => ({
  name,
  housingType,
  tenure: 'RENTAL',
  sources: ['LH', 'MYHOME'],
  windows: SINGLE_WINDOW,
  unitTypes: SMALL_UNITS,
  amountKrwPerM2: 800_000,
  monthlyRentKrwPerM2: 6500,
  ...overrides,
});

const createSale = (name, housingType, overrides) => ({
  name,
  housingType,
  tenure: 'SALE',
  sources: ['LH', 'MYHOME', 'APPLYHOME'],
  windows: SALE_WINDOWS,
  unitTypes: FAMILY_UNITS,
  amountKrwPerM2: 6_800_000,
  monthlyRentKrwPerM2: 0,
  ...overrides,
});

const HAPPY = createRental('행복주택', 'HAPPY', { unitTypes: HAPPY_UNITS, amountKrwPerM2: 1_900_000 });
const NATIONAL_RENTAL = createRental('국민임대', 'NATIONAL_RENTAL');
const JEONSE_AMOUNTS = { amountKrwPerM2: 3_000_000, monthlyRentKrwPerM2: 0 };
export const JEONSE = createRental('든든전세주택', 'SECURE_JEONSE', {
  ...JEONSE_AMOUNTS,
  windows: LONG_WINDOW,
  terms: { rent: '시중 전세 시세의 90% 이하', tenancy: '2년, 무주택 자격 유지 시 재계약 3회 가능(최장 8년)' },
});
const YOUTH_PURCHASED = createRental('청년 매입임대', 'OTHER_RENTAL', {
  terms: { rent: '시중 시세의 40~50% 수준', tenancy: '2년, 요건 충족 시 재계약 4회 가능(최장 10년)' },
});
const JEONSE_LEASE = createRental('전세임대', 'OTHER_RENTAL', {
  titleName: '신혼·신생아 전세임대 I',
  windows: LONG_WINDOW,
  terms: {
    rent: '- 임대보증금 : 지원금의 5%\n- 월임대료 : 지원금의 연 1.2~2.2% 이자',
    tenancy: '2년, 재계약 14회 가능(최장 30년)',
    supportLimit: '수도권 13,000만원, 광역시 9,000만원, 그 밖의 지역 7,000만원',
  },
});
const PERMANENT = createRental('영구임대', 'OTHER_RENTAL', {
  amountKrwPerM2: 110_000,
  monthlyRentKrwPerM2: 2200,
  isInPersonOnly: true,
});
const PUBLIC_RENTAL = createRental('10년 공공임대', 'OTHER_RENTAL', {
  windows: [['무순위', 0, 1]],
  unitTypes: FAMILY_UNITS,
});
const RANKED_SALE = { sources: ['APPLYHOME'], windows: RANK_WINDOWS };
const STUDIO_SALE = { sources: ['APPLYHOME'], windows: [['', 0, 1]], unitTypes: SMALL_UNITS };

// [share of the notices, program]. The first of a program's `sources` issues it.
const PROGRAM_WEIGHTS = [
  [8, HAPPY],
  [2, { ...HAPPY, sources: ['GH'] }],
  // GH's page usually refers to the document instead.
  [2, { ...HAPPY, sources: ['GH'], unitTypes: TIERED_HAPPY_UNITS, hasListedAmounts: true }],
  [5, NATIONAL_RENTAL],
  [1, { ...NATIONAL_RENTAL, sources: ['GH'] }],
  [2, { ...NATIONAL_RENTAL, sources: ['MYHOME'], windows: LONG_WINDOW }],
  [2, JEONSE],
  [1, createRental('매입임대', 'OTHER_RENTAL', { titleName: '일반 매입임대 예비', sources: ['GH'] })],
  [2, YOUTH_PURCHASED],
  [2, JEONSE_LEASE],
  [2, createRental('통합공공임대', 'OTHER_RENTAL')],
  [2, PERMANENT],
  [2, PUBLIC_RENTAL],
  [2, createRental('장기전세', 'OTHER_RENTAL', { ...JEONSE_AMOUNTS, sources: ['GH'], unitTypes: FAMILY_UNITS })],
  [4, createSale('공공분양', 'PUBLIC_SALE')],
  [2, createSale('공공분양', 'PUBLIC_SALE', RANKED_SALE)],
  [2, createSale('지분적립형 분양주택', 'PUBLIC_SALE', RANKED_SALE)],
  [3, createSale('신혼희망타운', 'NEWLYWED_HOPE', { windows: [['신혼부부', 0, 2]], unitTypes: [[46], [55]] })],
  [2, createSale('오피스텔', 'OFFICETEL', STUDIO_SALE)],
  [2, createSale('도시형생활주택', 'URBAN', STUDIO_SALE)],
];

/** A cycle in which each program recurs at even intervals, so that any few weeks have all of them. */
export const PROGRAMS = PROGRAM_WEIGHTS.flatMap(([weight, program], programIndex) =>
  Array.from({ length: weight }, (_, index) => ({
    program,
    position: (index + ((programIndex * Math.SQRT2) % 1)) / weight,
  })),
)
  .sort((first, second) => first.position - second.position)
  .map(({ program }) => program);
