import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findNextQuestion, PROFILE_QUESTIONS } from '@munpae/domain';
import fc from 'fast-check';
import { profileArbitrary } from '../../../test/support/profileArbitrary.js';
import { createCoupleProfile } from '../../../test/support/profiles.js';
import { evaluateNotice, getStatus, NEWLYWED_NOTICE, PROGRAM_NOTICES, REVIEW } from './fixtures.js';

const TODAY = '2026-07-01';

// The residence and account rules of 신혼희망타운 are advisory, so they do not wait for an answer.
const noticeArbitrary = fc.constantFrom(...PROGRAM_NOTICES.filter(({ id }) => id !== 'NEWLYWED_HOPE_SALE'));

const pickAnswers = (profile, questions) =>
  Object.fromEntries(questions.flatMap(({ field, flags = [field] }) => flags.map((key) => [key, profile[key]])));

test('an empty profile needs review', () => {
  for (const notice of PROGRAM_NOTICES) {
    assert.deepEqual([getStatus(notice, {}), getStatus(notice, null)], [REVIEW, REVIEW], notice.id);
  }
});

test('a review offers the question whose answer is missing', () => {
  const fields = [
    'maritalStatus',
    'marriageDate',
    'householdSize',
    'isDualIncome',
    'monthlyIncomeKrw',
    'totalAssetsKrw',
    'carValueKrw',
  ];
  const cases = [
    ...fields.map((field) => [field, field]),
    ['isHomeowner', 'ownership'],
    ['hasHomeownerInHousehold', 'ownership'],
  ];
  for (const [field, expected] of cases) {
    for (const answer of [undefined, null]) {
      const profile = createCoupleProfile({ [field]: answer });
      const { eligibilityStatus, missingFields } = evaluateNotice(NEWLYWED_NOTICE, profile);
      assert.deepEqual([eligibilityStatus, findNextQuestion(missingFields, profile, TODAY).field], [REVIEW, expected]);
    }
  }
});

test('removing answers keeps a result or turns it into review', () => {
  const removedQuestions = fc.subarray(PROFILE_QUESTIONS, { maxLength: 12 });
  const property = fc.property(noticeArbitrary, profileArbitrary, removedQuestions, (notice, profile, questions) =>
    [REVIEW, getStatus(notice, profile)].includes(getStatus(notice, { ...profile, ...pickAnswers({}, questions) })),
  );
  fc.assert(property, { seed: 5, numRuns: 3000 });
});

test("answering the offered questions after the first seven reaches the full profile's result", () => {
  const firstQuestions = PROFILE_QUESTIONS.filter(({ section }) => section === 'BASIC');
  const property = fc.property(noticeArbitrary, profileArbitrary, (notice, fullProfile) => {
    const questions = [...firstQuestions];
    for (;;) {
      const profile = pickAnswers(fullProfile, questions);
      const { eligibilityStatus, missingFields } = evaluateNotice(notice, profile);
      const question = findNextQuestion(missingFields, profile, TODAY);
      if (!question) return assert.equal(eligibilityStatus, getStatus(notice, fullProfile));
      assert.ok(!questions.includes(question), `${question.field} is offered twice`);
      questions.push(question);
    }
  });
  fc.assert(property, { seed: 5, numRuns: 3000 });
});
