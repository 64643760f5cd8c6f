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

// A unit type is [exclusive area in m², applicant group].
const SMALL_UNITS = [[24], [33], [46]];
const FAMILY_UNITS = [[59], [74], [84]];
const HAPPY_UNITS = [
  [16, '대학생,청년'],
  [26, '고령자'],
  [26, '주거급여수급자'],
  [44, '신혼부부'],
];

const createRental = (name, housingType, overrides) => ({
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
const JEONSE = createRental('든든전세주택', 'SECURE_JEONSE', {
  windows: LONG_WINDOW,
  amountKrwPerM2: 3_000_000,
  monthlyRentKrwPerM2: 0,
});
const STUDIO_SALE = { sources: ['APPLYHOME'], windows: [['', 0, 1]], unitTypes: SMALL_UNITS };

export const HUG_PROGRAM = { ...JEONSE, sources: ['HUG'], windows: [['', 0, 14]] };

/** A program is repeated in proportion to its share of the notices. The first of its `sources` issues it. */
export const PROGRAMS = [
  [8, HAPPY],
  [2, { ...HAPPY, sources: ['GH'] }],
  [6, NATIONAL_RENTAL],
  [2, { ...NATIONAL_RENTAL, sources: ['MYHOME'], windows: LONG_WINDOW }],
  [2, JEONSE],
  [1, createRental('매입임대', 'OTHER_RENTAL', { sources: ['GH'] })],
  [2, createRental('통합공공임대', 'OTHER_RENTAL')],
  [2, createRental('영구임대', 'OTHER_RENTAL', { amountKrwPerM2: 110_000, monthlyRentKrwPerM2: 2200 })],
  [4, createSale('공공분양', 'PUBLIC_SALE')],
  [2, createSale('공공분양', 'PUBLIC_SALE', { sources: ['APPLYHOME'], windows: RANK_WINDOWS })],
  [4, createSale('신혼희망타운', 'NEWLYWED_HOPE', { windows: [['신혼부부', 0, 2]], unitTypes: [[46], [55]] })],
  [2, createSale('오피스텔', 'OFFICETEL', STUDIO_SALE)],
  [2, createSale('도시형생활주택', 'URBAN', STUDIO_SALE)],
].flatMap(([weight, program]) => Array(weight).fill(program));
