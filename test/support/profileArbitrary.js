import fc from 'fast-check';

const createRareBoolean = () => fc.constantFrom(false, false, false, true);
const createAmount = (maxCount, stepKrw) => fc.nat(maxCount).map((count) => count * stepKrw);
const createCarValue = () => fc.constantFrom(0, 2e7, 48e6, 6e7);
const mapFields = (fields, createArbitrary) => Object.fromEntries(fields.map((field) => [field, createArbitrary()]));

const answersArbitrary = fc.record({
  birthDate: fc.constantFrom('2009-01-01', '1998-03-05', '1990-03-05', '1980-01-01', '1958-02-10'),
  maritalStatus: fc.constantFrom('SINGLE', 'ENGAGED', 'MARRIED'),
  marriageDate: fc.constantFrom('2010-01-01', '2019-06-30', '2024-05-20'),
  childBirthDates: fc.subarray(['2005-01-01', '2012-01-01', '2021-01-01', '2024-01-01', '2026-10-01'], {
    maxLength: 3,
  }),
  otherMemberCount: fc.constantFrom(0, 0, 2),
  address: fc.constantFrom('41 수원시', '41 수원시', '41 부천시', '11 관악구', '26 북구'),
  subscriptionPaymentCount: fc.constantFrom(0, 6, 24),
  monthlyIncomeKrw: createAmount(160, 1e5),
  totalAssetsKrw: createAmount(45, 1e7),
  realEstateKrw: createAmount(30, 1e7),
  carValueKrw: createCarValue(),
  parentCount: fc.nat(2),
  parentIncomeKrw: createAmount(8, 1e6),
  parentAssetsKrw: createAmount(4, 1e8),
  parentCarValueKrw: createCarValue(),
  ...mapFields(['isDualIncome', 'isStudent', 'isEarlyCareer', 'isHouseholdHead', 'hasOwnedHome'], fc.boolean),
  ...mapFields(['isHomeowner', 'hasHomeownerInHousehold', 'isDisabled', 'hasPriorityStatus'], createRareBoolean),
  ...mapFields(['isHousingBenefitRecipient', 'isSupportedSingleParent', 'isSupportingParent'], createRareBoolean),
});

/** Consistent profiles that answer every question on which eligibility depends. */
export const profileArbitrary = answersArbitrary.map(({ otherMemberCount, address, ...answers }) => {
  const { maritalStatus, childBirthDates, monthlyIncomeKrw } = answers;
  const householdSize = (maritalStatus === 'SINGLE' ? 1 : 2) + childBirthDates.length + otherMemberCount;
  const [residenceRegionCode, residenceDistrict] = address.split(' ');
  const isUnder65 = answers.birthDate > '1970';
  const isRecipient = answers.isHousingBenefitRecipient && monthlyIncomeKrw < 2e6;
  return {
    ...answers,
    householdSize,
    residenceRegionCode,
    residenceDistrict,
    marriageDate: maritalStatus === 'MARRIED' ? answers.marriageDate : undefined,
    hasHomeownerInHousehold: householdSize > 1 && answers.hasHomeownerInHousehold,
    homeDisposalDate: '2023-01-01',
    hasOwnedHome: answers.hasOwnedHome || answers.isHomeowner,
    isDualIncome: maritalStatus !== 'SINGLE' && answers.isDualIncome,
    isHouseholdHead: householdSize === 1 || answers.isHouseholdHead,
    isStudent: isUnder65 && answers.isStudent,
    isEnrolled: isUnder65 && answers.isStudent,
    isEarlyCareer: isUnder65 && answers.isEarlyCareer,
    isHousingBenefitRecipient: isRecipient,
    isLivelihoodRecipient: isRecipient && monthlyIncomeKrw < 1e6,
    isNearPoverty: false,
    isSupportedSingleParent:
      maritalStatus === 'SINGLE' && childBirthDates.length > 0 && answers.isSupportedSingleParent,
    isSupportingParent: otherMemberCount > 0 && answers.isSupportingParent,
    personalIncomeKrw: Math.round(monthlyIncomeKrw / householdSize),
    personalAssetsKrw: Math.round(answers.totalAssetsKrw / householdSize),
    personalCarValueKrw: answers.carValueKrw,
  };
});
