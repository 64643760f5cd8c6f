import { evaluateEligibility, HOUSING_TYPES, LOCALES } from '@munpae/domain';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RULE_SETS } from '../../../server/src/eligibility/ruleSets';
import { renderApp } from '../../../test/jest/renderApp';
import { createNotice } from '../../../test/support/notices';
import { createCoupleProfile, createSeniorProfile, createSingleProfile } from '../../../test/support/profiles';
import { getTranslator } from '../../i18n';
import { formatReasonValue, formatRuleLabel, formatRuleLimit, formatUncheckedReason } from './ruleText';

async function openNotice(fields, profile) {
  const { stores } = await renderApp({
    notices: [createNotice(fields)],
    ruleSets: RULE_SETS,
    url: 'munpae://notices/LH:1001',
  });
  if (profile) await act(() => stores.profile.getState().saveProfile(profile));
}

const findCard = async (title) => within(await screen.findByLabelText(title));

test("shows each group's standard limits in won without a profile", async () => {
  await openNotice();
  const limits = await findCard('Income and asset limits');
  expect(limits.getByText('Happy housing: standard rules for 2026. The original notice governs.')).toBeOnTheScreen();
  for (const text of [/19 to 39/, 'You own no home', 'Up to ₩4,576,036', 'Up to ₩251,000,000', 'Up to ₩45,420,000']) {
    expect(limits.getByText(text)).toBeOnTheScreen();
  }
  fireEvent.press(limits.getByRole('radio', { name: 'Newlyweds' }));
  expect(limits.getByText('Up to ₩7,626,151')).toBeOnTheScreen();
  fireEvent.press(limits.getByRole('button', { name: 'Larger household' }));
  expect(limits.getByText('Up to ₩8,168,429')).toBeOnTheScreen();
});

test("shows the user's value beside the limit, and opens the limits on their group and household", async () => {
  await openNotice({}, createCoupleProfile({ householdSize: 3, monthlyIncomeKrw: 9_900_000 }));
  const check = await findCard('Can I apply?');
  for (const text of ['You probably cannot apply', '₩9,900,000', 'Rule: Up to ₩9,802,115', 'Not checked here']) {
    expect(check.getByText(text)).toBeOnTheScreen();
  }
  const limits = await findCard('Income and asset limits');
  expect(limits.getByRole('radio', { name: 'Newlyweds' })).toBeChecked();
  expect(limits.getByText('Household of 3')).toBeOnTheScreen();
});

test("shows the user's own group when another is best only because its question is unanswered", async () => {
  const profile = createSingleProfile({ totalAssetsKrw: 260_000_000, isHousingBenefitRecipient: undefined });
  await openNotice({ applicantGroups: ['YOUTH', 'LOW_INCOME'] }, profile);
  const check = await findCard('Can I apply?');
  for (const text of ['This needs a closer look', 'Housing benefit recipients', 'Rule: Up to ₩251,000,000']) {
    expect(check.getByText(text)).toBeOnTheScreen();
  }
});

test('a relaxed notice says that its limits differ and gives no no', async () => {
  await openNotice({ title: '새빛 행복주택 입주자격 완화' }, createSingleProfile({ monthlyIncomeKrw: 9_000_000 }));
  expect(await screen.findByText('This is a relaxed notice: its limits differ from those below.')).toBeOnTheScreen();
  expect(screen.getByText('This needs a closer look')).toBeOnTheScreen();
});

test('hides both cards where no rule applies', async () => {
  await openNotice({ housingType: 'OTHER_RENTAL' });
  await screen.findByRole('button', { name: 'Add dates to my calendar' });
  expect(screen.queryByText(/Can I apply|Income and asset limits/)).toBeNull();
});

test.each(LOCALES)('every served rule has complete text in %s', (locale) => {
  const i18n = { locale, t: getTranslator(locale) };
  const notices = HOUSING_TYPES.flatMap((housingType) =>
    ['공공분양', '나눔형'].map((title) => ({
      housingType,
      title,
      issuer: 'LH',
      postedAt: '2026-12-28',
      regionCodes: ['41'],
    })),
  );
  const buyer = createCoupleProfile({ residenceRegionCode: '26', subscriptionPaymentCount: 6, realEstateKrw: 0 });
  const profiles = [{}, buyer, createSeniorProfile(), createSingleProfile({ childBirthDates: ['2026-01-01'] })];
  const texts = profiles
    .flatMap((profile) => notices.flatMap((notice) => evaluateEligibility(notice, profile, RULE_SETS).categories))
    .flatMap(({ reasons }) => reasons)
    .flatMap((reason) => {
      const formats =
        reason.outcome === 'NOT_CHECKED'
          ? [formatUncheckedReason]
          : [formatRuleLabel, formatRuleLimit, formatReasonValue];
      return formats.map((formatText) => formatText(i18n, reason));
    });
  expect(new Set(texts).size).toBeGreaterThan(60);
  expect(texts.filter((text) => !text || /undefined|null|NaN|{{|eligibility\.|profile\./.test(text))).toEqual([]);
});
