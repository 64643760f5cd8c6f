import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findFurtherCategory, suggestWindowId, toTimestamp } from '@munpae/domain';
import { createMultiWindowNotice, createNotice, createWindow, NOW } from '../../../test/support/notices.js';
import { createCoupleProfile, createSingleProfile } from '../../../test/support/profiles.js';
import { ELIGIBLE, evaluateNotice, getStatus, SERVED_RULE_SETS, SUWON_ADDRESS } from './fixtures.js';

const getSuggestion = (profile, noticeFields, now = NOW) =>
  suggestWindowId(createMultiWindowNotice(noticeFields), profile, SERVED_RULE_SETS, now);

/** Returns notice fields with one window a day, the last on the notice's deadline. A window's id is its label. */
const createWindowFields = (labels, overrides) => ({
  applicationWindows: labels.map((label, index) => {
    const date = `2027-01-${21 - labels.length + index}`;
    return createWindow(label, label, date, date, index === 0 ? overrides : {});
  }),
});

test('newlyweds get the special supply and a single person the general supply', () => {
  assert.equal(getSuggestion(createCoupleProfile()), 'special');
  assert.equal(getSuggestion(createSingleProfile()), 'general');
});

test('a sale whose limits are unknown still has a window for a couple', () => {
  for (const title of ['솔내(A17BL) 지분적립형 분양주택', '솔내 S-3블록 이익공유형 분양주택']) {
    const fields = { title, programName: '분양주택', ...createWindowFields(['특별공급', '1순위', '2순위']) };
    assert.equal(getSuggestion(createCoupleProfile(), fields), '특별공급');
  }
});

test('a restricted window does not block a suggestion, but one that closes earlier on the same day does', () => {
  const labels = ['현장접수', '일반공급'];
  assert.equal(getSuggestion(createSingleProfile(), createWindowFields(labels, { isRestricted: true })), '일반공급');
  const sameDayFields = createWindowFields(labels, { endDate: '2027-01-20', endTime: '12:00' });
  assert.equal(getSuggestion(createSingleProfile(), sameDayFields), null);
});

test('a label that names a category belongs to that category alone', () => {
  const fields = createWindowFields(['기관추천', '다자녀 특별공급', '신혼부부 특별공급', '일반공급']);
  assert.equal(getSuggestion(createCoupleProfile(), fields), '신혼부부 특별공급');
});

test('neither amounts nor an incomplete list of groups move the suggestion to a later day', () => {
  assert.equal(getSuggestion(createCoupleProfile({ monthlyIncomeKrw: 90_000_000 })), 'special');
  assert.equal(
    getSuggestion(createCoupleProfile({ maritalStatus: 'ENGAGED' }), { applicantGroups: ['GENERAL'] }),
    'special',
  );
});

test('a window that the applicant fails is not suggested while another category admits them', () => {
  const profile = createCoupleProfile({ monthlyIncomeKrw: 20_000_000, subscriptionPaymentCount: 24, ...SUWON_ADDRESS });
  const fields = { areaMinM2: 59, areaMaxM2: 84 };
  assert.equal(getStatus(createMultiWindowNotice(fields), profile), ELIGIBLE);
  assert.equal(getSuggestion(profile, fields), null);
});

test('nothing is suggested while an earlier window could be the applicant’s', () => {
  const profile = createSingleProfile();
  assert.equal(getSuggestion({}), null);
  assert.equal(getSuggestion({ ...profile, householdSize: 2, childBirthDates: undefined }), null);
  assert.equal(getSuggestion(profile, createWindowFields(['현장접수', '일반공급'])), null);
  assert.equal(
    getSuggestion(profile, createWindowFields(['특별공급', '일반공급'], { applicantGroups: ['YOUTH'] })),
    null,
  );
  assert.equal(getSuggestion(profile, { title: '솔내 공공분양 자격완화' }), null);
});

test('a window that has closed is skipped', () => {
  assert.equal(getSuggestion(createCoupleProfile(), {}, toTimestamp('2027-01-18', '17:00')), 'general');
});

test('nothing is suggested for one deadline or an unknown programme', () => {
  assert.equal(suggestWindowId(createNotice(), createSingleProfile(), SERVED_RULE_SETS, NOW), null);
  assert.equal(getSuggestion(createCoupleProfile(), { housingType: 'OTHER_RENTAL' }), null);
});

test('an applicant who is eligible in general supply is asked what decides their suggested special supply', () => {
  const notice = createMultiWindowNotice({ areaMinM2: 59, areaMaxM2: 84 });
  const answers = { totalAssetsKrw: 300_000_000, subscriptionPaymentCount: 24, ...SUWON_ADDRESS };
  const findCategory = (realEstateKrw) =>
    findFurtherCategory(evaluateNotice(notice, createCoupleProfile({ ...answers, realEstateKrw })));
  assert.deepEqual(findCategory(undefined).missingFields, ['realEstateKrw']);
  assert.equal(findCategory(0), null);
});
