import { createEligibilityEvaluator, LOCALES } from '@munpae/domain';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { PROGRAM_NOTICES, SERVED_RULE_SETS } from '../../../server/src/eligibility/fixtures';
import { renderApp } from '../../../test/jest/renderApp';
import { createNotice } from '../../../test/support/notices';
import { createCoupleProfile, createSingleProfile, REFERENCE_PROFILES } from '../../../test/support/profiles';
import { createRent, createUnitType } from '../../../test/support/unitTypes';
import { getTranslator } from '../../i18n';
import {
  formatExplanation,
  formatReasonValue,
  formatRuleLabel,
  formatRuleLimit,
  formatUncheckedReason,
} from './ruleText';

jest.useFakeTimers();

const NATIONAL_FIELDS = { housingType: 'NATIONAL_RENTAL', programName: '국민임대', title: '가람 국민임대 예비입주자' };

async function openNotice(fields, profile) {
  const notices = [createNotice(fields)];
  const { stores } = await renderApp({ notices, ruleSets: SERVED_RULE_SETS, url: 'munpae://notices/LH:1001' });
  if (profile) await act(() => stores.profile.getState().saveProfile(profile));
  await screen.findByText('Usual documents');
  return { stores, card: within(screen.getByTestId('section-eligibility')) };
}

const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

function expectTexts(card, texts) {
  for (const text of texts) expect(card.getByText(text)).toBeOnTheScreen();
}

test("shows each group's standard limits in won without a profile", async () => {
  const { card } = await openNotice();
  expectTexts(card, ['Happy housing: standard rules for 2026. The original notice governs.', 'Up to ₩4,576,036']);
  await pressButton('All conditions');
  expectTexts(card, [/19 to 39/, 'You own no home', 'Up to ₩251,000,000', 'Up to ₩45,420,000']);
  fireEvent.press(card.getByRole('radio', { name: 'Newlyweds' }));
  expectTexts(card, ['Up to ₩7,626,151']);
  await pressButton('Larger household');
  expectTexts(card, ['Up to ₩8,168,429']);
});

test('the result and the list of conditions show one set of limits', async () => {
  const { card } = await openNotice({}, REFERENCE_PROFILES.couple);
  await pressButton('All conditions');
  expectTexts(card, ['₩6,000,000', '/ Up to ₩10,618,958', 'Up to ₩10,618,958', 'Household of 3']);
  expect(card.queryByText(/9,802,115/)).toBeNull();
});

test.each([
  [3_000_000, '46m²'],
  [4_000_000, '74m²'],
])('with an income of %i the amounts are those of the %s type, like the result', async (monthlyIncomeKrw, expected) => {
  const unitTypes = [46, 74].map((areaM2) =>
    createUnitType({ name: `${areaM2}`, areaM2, amounts: [createRent(areaM2 * 1_000_000, 300_000)] }),
  );
  const fields = { ...NATIONAL_FIELDS, applicantGroups: [], areaMinM2: 46, areaMaxM2: 74, unitTypes };
  await openNotice(fields, createSingleProfile({ monthlyIncomeKrw }));
  expectTexts(within(screen.getByTestId('notice-facts')), [expected, 'Likely eligible']);
});

test('a household of one has no limit for two earners', async () => {
  const sale = { housingType: 'PUBLIC_SALE', programName: '공공분양', applicantGroups: ['GENERAL'] };
  const { card } = await openNotice(sale, createSingleProfile());
  await pressButton('All conditions');
  expectTexts(card, ['Household of 1']);
  expect(card.queryByText('With two earners')).toBeNull();
});

test('a review offers its question, whose answer settles it and keeps the other answers', async () => {
  const {
    marriageDate: _marriageDate,
    isStudent: _isStudent,
    isEarlyCareer: _isEarlyCareer,
    ...profile
  } = createCoupleProfile();
  const { stores, card } = await openNotice({}, profile);
  expectTexts(card, ['Needs review', 'The result depends on this answer.']);
  fireEvent.changeText(card.getByLabelText('Marriage registration date'), '19900101');
  await pressButton('Save answer');
  expectTexts(card, [/before your own date of birth/, 'Date of birth']);
  fireEvent.changeText(card.getByLabelText('Marriage registration date'), '20180301');
  await pressButton('Save answer');
  expectTexts(card, ['Likely ineligible', 'Since 2018.3.1', /^Rule: At most 7 years/]);
  expect(card.queryByText(/Not answered/)).toBeNull();
  expect(stores.profile.getState().profile).toEqual({ ...profile, marriageDate: '2018-03-01' });
});

test("shows points as a range with each item's share, which an answer narrows", async () => {
  const profile = { ...REFERENCE_PROFILES.worker, residenceRegionCode: '26', hasRecentRentalContract: false };
  const { card } = await openNotice(NATIONAL_FIELDS, profile);
  expectTexts(card, ['2 to 6 of 21 pts']);
  await pressButton('Answer to narrow the range');
  fireEvent.changeText(card.getByLabelText('Exact number of payments'), '37');
  await pressButton('Save answer');
  expectTexts(card, ['4 of 21 pts', '4 of 6 pts', 'Rank 3 · From elsewhere']);
});

test("a document's waiver gives a relaxed notice a firm answer, with its page", async () => {
  const document = { isIncomeTestWaived: true, pages: { isIncomeTestWaived: 7 } };
  const { card } = await openNotice(
    { title: '새빛 행복주택 자격완화', document },
    createSingleProfile({ monthlyIncomeKrw: 9e6 }),
  );
  expectTexts(card, ['Likely eligible', 'Waived by this notice']);
  expect(card.getByRole('link', { name: /7/ })).toBeOnTheScreen();
});

test('says that an ended table is in use, and why an amount near its limit needs review', async () => {
  const dates = { postedAt: '2027-03-02', applyStart: '2027-03-10', applyEnd: '2027-03-12' };
  const { card } = await openNotice(dates, createSingleProfile({ monthlyIncomeKrw: 4_500_000 }));
  expectTexts(card, ['Needs review', /so this uses that of 2026/, /^This is within 10% of the limit/]);
});

test('a notice past its closing time does not say that the user can apply', async () => {
  const dates = { applyStart: '2027-01-05', applyEnd: '2027-01-07', applyEndTime: '09:00' };
  const { card } = await openNotice(dates, createSingleProfile());
  expectTexts(card, ['Conditions met', /^Applications have closed/]);
  expect(screen.queryByText('Likely eligible')).toBeNull();
});

test('says so where no rule applies', async () => {
  const { card } = await openNotice({ housingType: 'OTHER_RENTAL' });
  expectTexts(card, [/^We have no standard rules for this notice/]);
  expect(card.queryByText('Check my eligibility')).toBeNull();
});

test('a ticked document bookmarks the notice and survives a restart', async () => {
  const { stores } = await openNotice({}, createCoupleProfile());
  await pressButton('Show all 6');
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: /^Marriage certificate/ })));
  expect(stores.bookmarks.getState().bookmarksById['LH:1001'].checkedDocumentIds).toEqual(['MARRIAGE']);
  screen.unmount();
  const { card } = await openNotice();
  expect(card.getByRole('checkbox', { name: /^Marriage certificate/ })).toBeChecked();
  expectTexts(card, ['1 / 6']);
});

test.each(LOCALES)('every served rule has complete text in %s', (locale) => {
  const parent = createSingleProfile({ childBirthDates: ['2016-01-01'], householdSize: 2, totalAssetsKrw: 9e8 });
  const texts = [{}, parent, ...Object.values(REFERENCE_PROFILES)].flatMap((profile) => {
    const { getRules, getResult } = createEligibilityEvaluator(profile, SERVED_RULE_SETS);
    return PROGRAM_NOTICES.flatMap((notice) => {
      const context = { locale, t: getTranslator(locale), notice, ruleSet: getRules(notice).ruleSet };
      const checkedFormats = [formatRuleLabel, formatRuleLimit, formatReasonValue, formatExplanation];
      return getResult(notice)
        .categories.flatMap(({ reasons }) => reasons)
        .flatMap((reason) =>
          (reason.outcome === 'NOT_CHECKED' ? [formatUncheckedReason] : checkedFormats).map((formatText) =>
            formatText(context, reason),
          ),
        );
    });
  });
  expect(new Set(texts).size).toBeGreaterThan(100);
  expect(texts.filter((text) => /undefined|null|NaN|{{|eligibility\.|profile\./.test(text))).toEqual([]);
});
