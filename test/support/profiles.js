/** A single non-homeowner of 28 who lives alone and is within every limit. */
export const createSingleProfile = (overrides) => ({
  birthDate: '1998-03-05',
  maritalStatus: 'SINGLE',
  childBirthDates: [],
  householdSize: 1,
  isStudent: false,
  isEarlyCareer: false,
  isHousingBenefitRecipient: false,
  isHomeowner: false,
  hasHomeownerInHousehold: false,
  monthlyIncomeKrw: 3_000_000,
  totalAssetsKrw: 50_000_000,
  carValueKrw: 0,
  ...overrides,
});

/** Dual-income newlyweds without children. */
export const createCoupleProfile = (overrides) =>
  createSingleProfile({
    birthDate: '1993-04-12',
    maritalStatus: 'MARRIED',
    marriageDate: '2024-05-20',
    householdSize: 2,
    isDualIncome: true,
    monthlyIncomeKrw: 7_000_000,
    ...overrides,
  });

/** A person of 68 who lives alone. */
export const createSeniorProfile = (overrides) =>
  createSingleProfile({ birthDate: '1958-02-10', monthlyIncomeKrw: 1_500_000, ...overrides });
