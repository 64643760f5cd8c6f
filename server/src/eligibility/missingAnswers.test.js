import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APPLICANT_GROUPS } from '@munpae/domain';
import fc from 'fast-check';
import { createCoupleProfile } from '../../../test/support/profiles.js';
import {
  getStatus,
  HOPE_NOTICE,
  JEONSE_NOTICE,
  NATIONAL_NOTICE,
  NEWLYWED_NOTICE,
  REVIEW,
  SALE_NOTICE,
  YOUTH_NOTICE,
} from './fixtures.js';

const notices = [
  YOUTH_NOTICE,
  NEWLYWED_NOTICE,
  NATIONAL_NOTICE,
  HOPE_NOTICE,
  SALE_NOTICE,
  { ...JEONSE_NOTICE, issuer: 'HUG' },
];

test('an empty profile needs review', () => {
  for (const notice of notices) assert.deepEqual([getStatus(notice, {}), getStatus(notice, null)], [REVIEW, REVIEW]);
});

test('each answer that decides the result needs review when missing', () => {
  for (const field of [
    'maritalStatus',
    'marriageDate',
    'householdSize',
    'isDualIncome',
    'isHomeowner',
    'hasHomeownerInHousehold',
    'monthlyIncomeKrw',
    'totalAssetsKrw',
    'carValueKrw',
  ]) {
    for (const answer of [undefined, null]) {
      assert.equal(getStatus(NEWLYWED_NOTICE, createCoupleProfile({ [field]: answer })), REVIEW, field);
    }
  }
});

test('removing answers keeps a result or turns it into review', () => {
  const answers = fc.record({
    birthDate: fc.constantFrom('2009-01-01', '1998-03-05', '1980-01-01', '1958-02-10'),
    maritalStatus: fc.constantFrom('SINGLE', 'ENGAGED', 'MARRIED'),
    marriageDate: fc.constantFrom('2010-01-01', '2019-06-30', '2024-05-20'),
    childBirthDates: fc.subarray(['2012-01-01', '2021-01-01', '2024-01-01', '2026-10-01']),
    otherMemberCount: fc.constantFrom(0, 0, 2),
    ...Object.fromEntries(
      ['isDualIncome', 'isStudent', 'isEarlyCareer', 'isHouseholdHead'].map((field) => [field, fc.boolean()]),
    ),
    isHousingBenefitRecipient: fc.constantFrom(false, false, true),
    isHomeowner: fc.constantFrom(false, false, false, true),
    hasHomeownerInHousehold: fc.constantFrom(false, false, true),
    monthlyIncomeKrw: fc.nat(160).map((count) => count * 1e5),
    totalAssetsKrw: fc.nat(45).map((count) => count * 1e7),
    carValueKrw: fc.constantFrom(0, 2e7, 48e6, 6e7),
  });
  const profiles = answers.map(({ otherMemberCount, ...profile }) => {
    const householdSize =
      (profile.maritalStatus === 'SINGLE' ? 1 : 2) + profile.childBirthDates.length + otherMemberCount;
    return {
      ...profile,
      householdSize,
      hasHomeownerInHousehold: householdSize > 1 && profile.hasHomeownerInHousehold,
    };
  });
  const removedFields = fc.subarray([...Object.keys(createCoupleProfile()), 'isHouseholdHead'], { maxLength: 4 });
  const property = fc.property(
    fc.constantFrom(...notices),
    fc.subarray(APPLICANT_GROUPS, { maxLength: 2 }),
    profiles,
    removedFields,
    (baseNotice, groups, profile, fields) => {
      const notice = { ...baseNotice, applicantGroups: [...baseNotice.applicantGroups, ...groups] };
      const partialProfile = Object.fromEntries(Object.entries(profile).filter(([field]) => !fields.includes(field)));
      return [REVIEW, getStatus(notice, profile)].includes(getStatus(notice, partialProfile));
    },
  );
  fc.assert(property, { seed: 5, numRuns: 3000 });
});
