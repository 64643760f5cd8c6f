import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createNativeApp, renderApp } from '../../../test/jest/renderApp';
import { createMemoryStorage } from '../../../test/support/memoryStorage';

jest.useFakeTimers();

const STORAGE_KEY = 'munpae:profile';

async function openProfile(profile, { shouldFail } = {}) {
  const storage = createMemoryStorage(profile && { [STORAGE_KEY]: JSON.stringify({ version: 1, data: { profile } }) });
  if (shouldFail) storage.shouldFail = shouldFail;
  await renderApp({ url: 'munpae://profile', services: { storage } });
  return { storage, readProfile: () => JSON.parse(storage.values.get(STORAGE_KEY) ?? 'null')?.data.profile };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const typeAnswer = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const chooseAnswer = (label, name) =>
  fireEvent.press(within(screen.getByLabelText(label)).getByRole('radio', { name }));
const waitUntilClosed = () => waitFor(() => expect(screen.queryAllByLabelText('Date of birth').length).toBe(0));

test('repeats typed answers as understood and saves them', async () => {
  const { readProfile } = await openProfile();
  await typeAnswer('Date of birth', '1998.3.5');
  expect(screen.getByText('Thursday, March 5, 1998')).toBeOnTheScreen();
  pressButton('Answer the other questions now');
  pressButton(/^Marriage and family/);
  expect(screen.queryByLabelText('Marriage registration date')).toBeNull();
  chooseAnswer('Marital status', 'Married');
  await typeAnswer('Marriage registration date', '20240520');
  chooseAnswer('Do you have children?', 'Yes');
  await typeAnswer('Birth date of child 1', '2027년 5월 1일');
  expect(screen.getByText('Due Saturday, May 1, 2027')).toBeOnTheScreen();
  chooseAnswer('Do you have children?', 'No');
  chooseAnswer('Do you have children?', 'Yes');
  await typeAnswer('Monthly income', '420만');
  expect(screen.getByText('₩4,200,000 a month')).toBeOnTheScreen();
  pressButton('Save');
  await waitUntilClosed();
  expect(readProfile()).toEqual({
    birthDate: '1998-03-05',
    maritalStatus: 'MARRIED',
    marriageDate: '2024-05-20',
    childBirthDates: ['2027-05-01'],
    monthlyIncomeKrw: 4_200_000,
  });
});

test('a profile saved by the first release keeps every answer', async () => {
  const profile = {
    birthDate: '1998-03-05',
    maritalStatus: 'SINGLE',
    isStudent: true,
    childBirthDates: [],
    householdSize: 3,
    isHouseholdHead: false,
    isHomeowner: false,
    hasHomeownerInHousehold: true,
    monthlyIncomeKrw: 7_000_000,
    isHousingBenefitRecipient: false,
    personalIncomeKrw: 2_000_000,
    residenceRegionCode: '11',
    subscriptionPaymentCount: 12,
    realEstateKrw: 0,
    hasOwnedHome: true,
    isSupportingParent: false,
  };
  const { readProfile } = await openProfile(profile);
  await typeAnswer('Car value', '0');
  expect(screen.getByRole('radio', { name: '12 to 23' })).toBeChecked();
  pressButton('Save');
  await waitUntilClosed();
  expect(readProfile()).toEqual({ ...profile, carValueKrw: 0 });
});

test('refuses more family members than the household has', async () => {
  const { readProfile } = await openProfile({ householdSize: 3, childBirthDates: ['2020-01-01', '2022-01-01'] });
  await typeAnswer('Household size', '2');
  pressButton('Save');
  expect(screen.getByText(/exceed the household size/)).toBeOnTheScreen();
  expect(readProfile().householdSize).toBe(3);
});

test('names the cause of an ambiguous amount, which a unit button resolves', async () => {
  const { readProfile } = await openProfile();
  await typeAnswer('Monthly income', '4.2');
  pressButton('Save');
  expect(screen.getByText(/The unit of “4.2” is unclear/)).toBeOnTheScreen();
  expect(screen.getByText('Correct “Monthly income” to save.')).toBeOnTheScreen();
  expect(readProfile()).toBeUndefined();
  fireEvent.press(screen.getAllByRole('button', { name: 'Add M for millions' })[0]);
  expect(screen.getByText('₩4,200,000 a month')).toBeOnTheScreen();
});

test('shows a failed save and keeps the answers for another try', async () => {
  const { storage, readProfile } = await openProfile();
  await typeAnswer('Date of birth', '19980305');
  storage.shouldFail = () => true;
  pressButton('Save');
  expect(await screen.findByText(/Your answers could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('19980305');
  storage.shouldFail = () => false;
  pressButton('Save');
  await waitUntilClosed();
  expect(readProfile()).toEqual({ birthDate: '1998-03-05' });
});

test('asks before discarding typed text', async () => {
  const { readProfile } = await openProfile();
  await typeAnswer('Date of birth', '1998');
  pressButton('Back');
  pressButton('Keep editing');
  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('1998');
  pressButton('Back');
  pressButton('Leave');
  await waitUntilClosed();
  expect(readProfile()).toBeUndefined();
});

test('deletes the profile from storage after a confirmation', async () => {
  const { storage } = await openProfile({ birthDate: '1998-03-05' });
  expect(await screen.findByLabelText('Date of birth')).toHaveDisplayValue('1998.03.05');
  pressButton('Delete my profile');
  pressButton('Delete');
  await waitUntilClosed();
  expect([...storage.values.values()].join()).not.toContain('1998-03-05');
});

test('deleting the profile clears the filters that a later profile would activate', async () => {
  const { filters, profile } = createNativeApp().stores;
  filters.getState().updateFilters({ hideIneligible: true, isEligibleOnly: true });
  await profile.getState().deleteProfile();
  expect(filters.getState().filters).toMatchObject({ hideIneligible: false, isEligibleOnly: false });
});

test('offers a retry instead of an empty form when the saved profile cannot be read', async () => {
  const { storage } = await openProfile({ householdSize: 3 }, { shouldFail: (_operation, key) => key === STORAGE_KEY });
  await screen.findByText('Your profile could not be loaded');
  storage.shouldFail = () => false;
  pressButton('Try again');
  expect(await screen.findByLabelText('Household size')).toHaveDisplayValue('3');
});
