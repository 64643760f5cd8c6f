import { getWeekday } from '@munpae/domain';
import { formatPrintedDate } from '../documents/noticeBlocks.js';
import { createRental } from '../samples/programs.js';
import { SAMPLE_URL } from '../samples/sampleLinks.js';
import { createSite, getSerialNumber, listDistricts } from '../samples/sampleParts.js';
import { addBusinessDays, createSchedule } from '../samples/schedules.js';
import { renderParagraphs, SAMPLE_CAUTIONS, slicePage } from './posts.js';

const PAGE_SIZE = 10;
const THURSDAY = 4;

// [business days until it opens, further days that it stays open, closing time]. The last outlasts the next Thursday.
const PERIODS = [
  [2, 0, '18:00'],
  [2, 1, '23:00'],
  [4, 2, '24:00'],
];

export function createSamples(postedAt, random) {
  if (getWeekday(postedAt) !== THURSDAY) return [];
  return PERIODS.map(([leadDays, lastDay, closingTime], index) => {
    const program = createRental('청년안심주택(민간임대)', 'OTHER_RENTAL', {
      sources: ['SEOUL_YOUTH'],
      windows: [['', 0, lastDay]],
    });
    const site = createSite(random, program, random.drawItem(listDistricts('11')), index + 1);
    return {
      serialNumber: getSerialNumber(postedAt, 970 + index),
      program,
      sources: program.sources,
      title: `[민간임대] ${site.name} 추가모집공고`,
      postedAt,
      sites: [site],
      closingTime,
      revisions: [
        { kind: 'ORIGINAL', postedAt, schedule: createSchedule(program, addBusinessDays(postedAt, leadDays)) },
      ],
    };
  });
}

const formatShortDate = (date) => `‘${formatPrintedDate(date).slice(2)}`;

function createRow({ id, notice, schedule }) {
  const [site] = notice.sites;
  const isPublic = notice.sources[0] === 'SH';
  const privateLines = [
    `■단지명 : ${site.name}`,
    `■주택위치 : ${site.address} (예시역 1번 출구)`,
    `■공급호수 : 총 299세대 중 금회 추가모집 공공지원민간임대 ${site.unitTypes[0].unitCount}세대`,
    `■ 청약신청 페이지 : ${SAMPLE_URL}`,
  ];
  const lines = [
    ...(isPublic ? [] : privateLines),
    `■청약신청 : ${formatShortDate(schedule.applyStart)} 09:00 ~ ${formatShortDate(schedule.applyEnd)} ${notice.closingTime}`,
    `■서류심사 대상자 발표 : ${formatShortDate(schedule.shortlistAt)} 17:00`,
    `■서류사본제출(이메일) : ~ ${formatShortDate(schedule.documentEnd)}`,
    ...SAMPLE_CAUTIONS,
  ];
  return {
    boardId: Number(id),
    nttSj: isPublic ? `[공공임대] ${notice.title.replace('(공공임대) 입주자', '')}` : notice.title,
    optn1: notice.postedAt,
    optn2: isPublic ? '1' : '2',
    optn3: '예시임대(주)',
    atchFileId: `file${id}`,
    content: renderParagraphs(lines),
  };
}

export async function registerRoutes(app, { posts }) {
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, body) => new URLSearchParams(body),
  );

  app.post('/youth/pgm/home/yohome/bbsListJson.json', async ({ body }) => {
    // The city does not repeat SH's corrections.
    const originals = posts.listPosts('SEOUL_YOUTH').filter(({ kind }) => kind === 'ORIGINAL');
    const pageIndex = Number(body.get('pageIndex'));
    return {
      pagingInfo: { pageIndex, totRow: originals.length, totPage: Math.ceil(originals.length / PAGE_SIZE) },
      resultList: slicePage(originals, pageIndex, PAGE_SIZE).map(createRow),
    };
  });
}
