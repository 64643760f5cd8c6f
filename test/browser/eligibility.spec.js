import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';
import { createMultiWindowNotice, createNotice } from '../support/notices.js';
import { createSeniorProfile } from '../support/profiles.js';
import { expectNoAxeViolations } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { answerInlineQuestions, fillProfile, getField, saveProfile } from './support/profileForm.js';
import { getButton } from './support/screens.js';
import { storeProfile } from './support/storedProfile.js';

const HAPPY_NOTICE = createNotice();
const SALE_NOTICE = createMultiWindowNotice();
const NATIONAL_FIELDS = { housingType: 'NATIONAL_RENTAL', programName: '국민임대', applicantGroups: ['GENERAL'] };
const NATIONAL_NOTICE = createNotice({ id: 'LH:1002', title: '하남 가람 국민임대', ...NATIONAL_FIELDS });
const RELAXED_NOTICE = createNotice({ id: 'LH:1003', title: '안성 한들 국민임대 입주자격완화', ...NATIONAL_FIELDS });

test.use({ locale: 'ko-KR' });

test.beforeEach(({ backend }) => backend.publish([HAPPY_NOTICE, SALE_NOTICE, NATIONAL_NOTICE, RELAXED_NOTICE]));

const getVisibleText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

const fillSingleProfile = (page) =>
  fillProfile(page, {
    생년월일: '1998년 3월 5일',
    '혼인 상태': '미혼',
    '가구원 수': '1',
    '가구에 집을 가진 사람이 있나요?': '없어요',
    '월 소득': '４２３만 7,891원',
    총자산: '73,519,246',
    '자동차 가액': '0',
  });

test('a profile gives a result with reasons, marks the cards, and can be deleted', async ({ page }) => {
  await page.goto('/notices/LH:1001');
  await expect(page.getByRole('group', { name: '신청 자격' })).toContainText('457만 6,036원 이하');
  await getButton(page, '내 조건 입력하기').click();
  await fillSingleProfile(page);
  await saveProfile(page);
  const result = page.getByRole('group', { name: '신청 자격' });
  await expect(result).toContainText('신청 가능 예상');
  await expect(result).toContainText(/423만 7,891원.*457만 6,036원 이하/);

  await page.reload();
  await getButton(page, '대상별 기준 보기').click();
  await expectNoAxeViolations(page);

  await page.goto('/browse');
  await expect(getVisibleText(page, '신청 어려움 예상')).toHaveCount(1);
  await getButton(page, '필터').click();
  await page.getByRole('switch', { name: '신청이 어려운 공고 숨기기' }).click();
  await getButton(page, '공고 3건 보기').click();
  await expect(getVisibleText(page, NATIONAL_NOTICE.title)).toHaveCount(0);
  await expect(getVisibleText(page, '자격 확인 필요')).toHaveCount(2);

  await page.goto('/profile');
  await getButton(page, '내 조건 삭제').click();
  await getButton(page, '삭제').click();
  await expect(getField(page, '생년월일')).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify({ ...localStorage }))).not.toContain('1998-03-05');
  await page.goto('/browse');
  await expect(getVisibleText(page, NATIONAL_NOTICE.title)).toHaveCount(1);
  await expect(getVisibleText(page, '자격 확인 필요')).toHaveCount(0);
});

test('a senior settles a review on the card, and gets a rank', async ({ page, backend }) => {
  const fields = { housingType: 'OTHER_RENTAL', programName: '영구임대', applicantGroups: [] };
  await backend.publish([createNotice({ id: 'LH:1004', title: '수원 새빛 영구임대', ...fields })]);
  await storeProfile(page, createSeniorProfile({ isHousingBenefitRecipient: undefined }));
  await page.goto('/notices/LH:1004');
  const card = page.getByRole('group', { name: '신청 자격' });
  await expect(card).toContainText('자격 확인 필요');
  await expectNoAxeViolations(page);
  await answerInlineQuestions(page, { '해당하는 자격이 있나요?': '주거급여 수급자', '주민등록상 거주 지역': '경기' });
  await expect(getVisibleText(page, '사는 시·군·구')).toBeInViewport();
  await expect(card.getByRole('heading', { name: '신청 자격' })).toBeInViewport();
  await answerInlineQuestions(page, { '사는 시·군·구': '수원시' });
  await expect(card).toContainText(/신청 가능 예상.*저소득 고령자.*예상 순위1순위/);
});

test('a double tap on Save does not reach the screen beneath', async ({ page }) => {
  await page.goto('/notices/LH:1001');
  await getButton(page, '내 조건 입력하기').click();
  await getField(page, '생년월일').fill('19980305');
  // The bookmark button of Notice Detail is beneath the left end of Save.
  const { x, y, height } = await getButton(page, '저장').boundingBox();
  await page.mouse.dblclick(x + 20, y + height / 2, { delay: 60 });
  await expect(getField(page, '생년월일')).toHaveCount(0);
  expect(await page.evaluate(() => localStorage.getItem('munpae:bookmarks') ?? '')).not.toContain('LH:1001');
});

test('no request carries profile data', async ({ page, context }) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  await context.grantPermissions(['notifications']);
  await page.goto('/profile');
  await fillSingleProfile(page);
  await saveProfile(page);

  // A launch, a sync, a window chosen from the profile and a reminder make every kind of request.
  await page.goto('/notices/LH:2001');
  const reminderResponse = page.waitForResponse(
    (response) => response.url().endsWith('/reminders') && response.request().postDataJSON()?.windowId === 'general',
  );
  await page.getByRole('checkbox', { name: /D-1/ }).click();
  await page.getByRole('radio', { name: /^일반공급/ }).click();
  await reminderResponse;

  const { profile } = await page.evaluate(() => JSON.parse(localStorage.getItem('munpae:profile')).data);
  expect(profile).toMatchObject({ birthDate: '1998-03-05', monthlyIncomeKrw: 4_237_891, totalAssetsKrw: 73_519_246 });
  const traffic = JSON.stringify(
    requests.map((request) => [decodeURIComponent(request.url()), request.headers(), request.postData()]),
  );
  const markers = [...Object.keys(profile), '1998-03-05', '19980305', '4237891', '73519246', 'SINGLE', 'ELIGIBLE'];
  expect(markers.filter((marker) => traffic.includes(marker))).toEqual([]);
  const bodyFields = new Set(requests.flatMap((request) => Object.keys(request.postDataJSON() ?? {})));
  const deviceFields = ['pushToken', 'notificationsEnabled', 'reminderTime', 'defaultOffsets', 'locale'];
  expect(bodyFields).toEqual(new Set([...deviceFields, 'noticeId', 'offsetDays', 'windowId']));
  expect(await context.cookies()).toEqual([]);
});

test('an ambiguous amount blocks the save with its cause, and leaving asks first', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/settings');
  await page.getByRole('button', { name: /^내 조건/ }).click();
  await getField(page, '월 소득').fill('420');
  await getField(page, '생년월일').fill('980305');
  await getButton(page, '저장').click();
  await expect(getField(page, '월 소득')).toBeFocused();
  await expect(getField(page, '월 소득')).toHaveAccessibleDescription(/‘420’의 단위를 알 수 없어요/);
  await expect(page.getByText('‘420’의 단위')).toBeInViewport();
  await expectNoAxeViolations(page);

  await getButton(page, '단위 만 붙이기').first().click();
  await expect(page.getByText('월 420만 원')).toBeVisible();
  await page.evaluate(() => history.back());
  await getButton(page, '계속 입력').click();
  await expect(getField(page, '월 소득')).toHaveValue('420만');
  await getButton(page, '뒤로').click();
  await getButton(page, '나가기').click();
  await expect(page.getByRole('heading', { name: '설정', level: 1 })).toBeVisible();
});

test("the downloaded calendar file holds the profile's window in Korea time", async ({ page }) => {
  await page.goto('/notices/LH:2001');
  await getButton(page, '내 조건 입력하기').click();
  await fillSingleProfile(page);
  await saveProfile(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.waitForRequest(/buildCalendarFile.*\.js/),
    getButton(page, '캘린더에 추가').click(),
  ]);
  expect(download.suggestedFilename()).toBe('munpae-LH-2001.ics');
  const calendar = new ICAL.Component(ICAL.parse(await readFile(await download.path(), 'utf8')));
  const events = calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
  expect(events.map(({ summary, startDate, endDate }) => [summary, `${startDate}`, `${endDate}`])).toEqual([
    [`접수 시작 10:00 · 일반공급 · ${SALE_NOTICE.title}`, '2027-01-19', '2027-01-20'],
    [`접수 마감 17:00 · 일반공급 · ${SALE_NOTICE.title}`, '2027-01-20T07:00:00Z', '2027-01-20T08:00:00Z'],
    [`당첨자 발표 · ${SALE_NOTICE.title}`, '2027-03-04', '2027-03-05'],
  ]);
});
