// Three applicants go from first launch to a suitable notice with a reminder for their own deadline.
import { createMultiWindowNotice, createNotice } from '../support/notices.js';
import { expect, test } from './support/fixtures.js';
import { fillProfile, saveProfile } from './support/profileForm.js';
import { getButton, getCards, getChip, openTab, setTextScale } from './support/screens.js';

const IN_SEOUL = { regionCode: '11', regionCodes: ['11'], sites: [{ regionCode: '11', district: '강서구' }] };
const NOTICES = [
  createNotice({ id: 'LH:1', title: '서울 한들 행복주택', ...IN_SEOUL }),
  createNotice({
    id: 'LH:2',
    title: '서울 가람 행복주택',
    applicantGroups: ['ELDERLY'],
    applyEnd: '2027-01-22',
    ...IN_SEOUL,
  }),
  createNotice({ id: 'LH:3', title: '수원 새빛 행복주택', applicantGroups: ['YOUTH'] }),
  createMultiWindowNotice(),
];

test.use({ locale: 'ko-KR', permissions: ['notifications'] });

test.beforeEach(({ backend }) => backend.publish(NOTICES));

async function findSuitableNotices(page, filterChip, answers) {
  await page.goto('/');
  await openTab(page, '공고 찾기');
  await getButton(page, '필터').click();
  await getChip(page, filterChip).click();
  await getButton(page, /^내 조건에 맞는 공고 찾기/).click();
  await fillProfile(page, answers);
  await saveProfile(page);
}

async function expectReminderAt({ db }, koreaTime) {
  const listReminders = () => db.selectFrom('reminders').select(['state', 'fireAt']).execute();
  await expect.poll(listReminders).toEqual([{ state: 'SCHEDULED', fireAt: new Date(`${koreaTime}+09:00`) }]);
}

test('a single person of 28 in Seoul', async ({ page, backend }) => {
  await findSuitableNotices(page, '서울', {
    생년월일: '19980305',
    '혼인 상태': '미혼',
    '가구원 수': '1',
    '가구에 집을 가진 사람이 있나요?': '없어요',
    '월 소득': '320만',
    총자산: '5천만',
    '자동차 가액': '0',
  });
  await expect(getCards(page)).toHaveText([/서울 한들 행복주택/]);
  await getCards(page).click();
  await expect(page.getByTestId('notice-facts')).toContainText('신청 가능 예상');
  await getChip(page, /^D-3/).click();
  await expectReminderAt(backend, '2027-01-14T09:00');
});

test('dual-income newlyweds in Gyeonggi', async ({ page, backend }) => {
  await findSuitableNotices(page, '경기', {
    생년월일: '1993.4.12',
    '혼인 상태': '기혼',
    '가구원 수': '2',
    '가구에 집을 가진 사람이 있나요?': '없어요',
    '월 소득': '9,000,000',
  });
  await expect(getCards(page)).toHaveText([/안산 솔내.*특별공급 1\.18.*대상별 접수일 다름/s]);
  await getCards(page).click();
  await getButton(page, '내 조건 수정').click();
  await getButton(page, /^혼인과 가족/).click();
  await fillProfile(page, { 혼인신고일: '2024.5.20', '맞벌이인가요?': '예' });
  await saveProfile(page);
  await getChip(page, /^D-1/).click();
  await page.getByRole('radio', { name: /특별공급.*내 조건에 맞아요/ }).click();
  await expectReminderAt(backend, '2027-01-17T09:00');
});

test('a person of 68 using large text', async ({ page, backend }) => {
  await setTextScale(page, 2);
  await findSuitableNotices(page, '고령자', { 생년월일: '1958년 2월 10일', '혼인 상태': '미혼' });
  await expect(getCards(page)).toHaveText([/자격 확인 필요.*서울 가람 행복주택/]);
  await getCards(page).click();
  await getChip(page, /^D-7/).click();
  await expect(page.getByText('1.15(금) 09:00에 알려드려요')).toBeVisible();
  await expectReminderAt(backend, '2027-01-15T09:00');
});
