import { createRentTable, createScheduleTable, formatPrintedDate } from './noticeBlocks.js';
import { writePdf } from './writePdf.js';

const CALL_CENTERS = { GH: '1588-0466', HUG: '1566-9009', SH: '1600-3456' };
const CAR_LIMIT = '자동차가액 4,542만원 이하';
const LIMITS_BY_PROGRAM = {
  행복주택: [
    '③ 해당 세대의 월평균소득이 전년도 도시근로자 가구당 월평균소득의 100퍼센트 이하일 것',
    '• 대학생: 총자산가액 10,800만원 이하',
    `• 청년: 총자산가액 25,100만원 이하, ${CAR_LIMIT}`,
    `• 신혼부부, 고령자: 총자산가액 34,500만원 이하, ${CAR_LIMIT}`,
  ],
  국민임대: ['• 도시근로자 가구당 월평균소득 70% 이하', `• 총자산가액 34,500만원 이하, ${CAR_LIMIT}`],
  장기전세: ['• 도시근로자 가구당 월평균소득 100% 이하', `• 총자산가액 41,700만원 이하, ${CAR_LIMIT}`],
  매입임대: [
    '• 입주자모집공고일 현재 경기도에 거주하는 무주택세대구성원이 신청할 수 있습니다.',
    `• 총자산가액 24,500만원 이하, ${CAR_LIMIT}`,
  ],
};
const RELAXED_LIMITS = [
  '• 금회 공고는 입주자격을 완화하여 모집합니다.',
  [
    ['구분', '완화 내용'],
    ['소득요건', '소득요건 배제'],
    ['자산요건', `총자산요건 배제 (단, ${CAR_LIMIT})`],
  ],
];

const isRelaxed = ({ program, serialNumber }) =>
  ['행복주택', '국민임대'].includes(program.name) && serialNumber % 2 === 0;

function createRentPage({ name, unitTypes }) {
  const rents = unitTypes.map(({ code, group, amountKrw, monthlyRentKrw }) => ({
    siteName: name,
    unitType: code,
    tier: group,
    depositKrw: amountKrw,
    monthlyRentKrw,
  }));
  return ['■ 임대조건', createRentTable(rents)];
}

/** Resolves to the PDF of a post of the GH, HUG or SH mock. About half of the 행복주택 and 국민임대 waive their tests. */
export function createSampleDocument({ notice, schedule }) {
  const { program, postedAt } = notice;
  const isHug = notice.sources.includes('HUG');
  // Scattered homes are priced in a separate list, and SH's tables are not read.
  const rentPages = notice.sources[0] !== 'GH' || program.name === '매입임대' ? [] : notice.sites.map(createRentPage);
  return writePdf([
    [
      `${notice.title ?? program.name} 공고 (입주자모집공고일: ${formatPrintedDate(postedAt)})`,
      '• 개발용 예시 공고이므로 실제 신청은 불가합니다.',
      `• 콜센터(${CALL_CENTERS[notice.sources[0]]})를 통해 상담을 실시하고 있습니다.`,
      isHug
        ? '• 온라인 접수만 가능합니다.'
        : '• 인터넷 신청을 원칙으로 하며, 65세 이상 고령자와 장애인에 한하여 현장접수가 가능합니다.',
    ],
    ...rentPages,
    [
      '■ 신청자격',
      ...(isRelaxed(notice) ? RELAXED_LIMITS : (LIMITS_BY_PROGRAM[program.name] ?? ['• 무주택세대구성원'])),
    ],
    ['■ 공급일정', createScheduleTable({ ...schedule, applyEndTime: notice.closingTime ?? '17:00' })],
  ]);
}
