import { getWeekday } from '@munpae/domain';
import { formatPrintedDate } from '../documents/noticeBlocks.js';
import { createRental } from '../samples/programs.js';
import { createSite, getDayNumber, getSerialNumber, listDistricts } from '../samples/sampleParts.js';
import { addBusinessDays, createSchedule, isBusinessDay, shiftSchedule } from '../samples/schedules.js';
import { countUnits, OFFICE_GUIDANCE, renderParagraphs, SAMPLE_CAUTIONS, sendPage, slicePage } from './posts.js';

const PAGE_SIZE = 10;
const POSTING_WEEKDAYS = [2, 4];
const CALL_CENTER_PHONE = '1600-3456';

const createProgram = (name, housingType, overrides) =>
  createRental(name, housingType, { sources: ['SH'], windows: [['인터넷접수', 0, 2]], ...overrides });

const PROGRAMS = [
  createProgram('장기전세', 'OTHER_RENTAL', {
    windows: [
      ['1순위', 0, 1],
      ['2순위', 2, 2],
      ['3순위', 3, 3],
    ],
  }),
  createProgram('청년안심주택(공공임대)', 'OTHER_RENTAL', { sources: ['SH', 'SEOUL_YOUTH'] }),
  createProgram('행복주택', 'HAPPY', {
    windows: [
      ['방문접수', 0, 1],
      ['인터넷접수', 0, 2],
    ],
  }),
  createProgram('국민임대', 'NATIONAL_RENTAL', {
    windows: [
      ['선순위', 0, 3],
      ['후순위', 12, 12],
    ],
  }),
  createProgram('신혼·신생아 매입임대 II', 'OTHER_RENTAL'),
];

export const hasCancellations = true;

export function createSamples(postedAt, random) {
  const weekdayIndex = POSTING_WEEKDAYS.indexOf(getWeekday(postedAt));
  if (weekdayIndex < 0 || !isBusinessDay(postedAt)) return [];
  const postNumber = Math.floor(getDayNumber(postedAt) / 7) * POSTING_WEEKDAYS.length + weekdayIndex;
  const program = PROGRAMS[postNumber % PROGRAMS.length];
  const roundNumber = Math.floor((getDayNumber(postedAt) - getDayNumber(`${postedAt.slice(0, 4)}-01-01`)) / 16) + 1;
  const schedule = createSchedule(program, addBusinessDays(postedAt, 9));
  const correction = {
    kind: 'CORRECTION',
    postedAt,
    schedule: shiftSchedule(program, schedule, { dayCount: 1, today: postedAt }),
  };
  return [
    {
      serialNumber: getSerialNumber(postedAt, 980),
      program,
      sources: program.sources,
      title: `${postedAt.slice(0, 4)}년 ${roundNumber}차 ${program.name} 입주자 모집공고`,
      postedAt,
      sites: [createSite(random, program, random.drawItem(listDistricts('11')), 1)],
      closingTime: '17:00',
      phoneNumber: CALL_CENTER_PHONE,
      revisions: [{ kind: 'ORIGINAL', postedAt, schedule }, ...(random.drawBoolean(0.2) ? [correction] : [])],
    },
  ];
}

function renderList(posts, requestedPage) {
  const pageCount = Math.max(1, Math.ceil(posts.length / PAGE_SIZE));
  const page = requestedPage > pageCount ? 1 : requestedPage;
  const rows = slicePage(posts, page, PAGE_SIZE).map(
    ({ id, marker, notice }) => `<tr><td>1</td>
      <td><a href="#" onclick="javascript:getDetailView('${id}');return false;">${marker}${notice.title}</a></td>
      <td>주택공급부</td><td>${notice.postedAt}</td><td>0</td></tr>`,
  );
  return `<div class="topTxt"><p>총 <strong>${posts.length}</strong> 건 [${page}/${pageCount}페이지]</p></div>
    <div id="listTb"><table>
      <thead><tr><th>번호</th><th>제목</th><th>담당부서</th><th>등록일</th><th>조회수</th></tr></thead>
      <tbody>${rows.join('')}</tbody>
    </table></div>`;
}

function renderPost({ id, notice, schedule }) {
  const files = [{ brdId: 'GS0401', seq: id, fileSeq: '1', fileTp: 'A', oriFileNm: `${notice.title}.pdf` }];
  const lines = [
    `■ 공급호수 : 총 ${countUnits(notice.sites[0])}세대`,
    '■ 접수일(인터넷)',
    ...schedule.windows.map(
      ({ label, startDate, endDate }) =>
        `○ ${label} : ${formatPrintedDate(startDate)} 10:00 ~ ${formatPrintedDate(endDate)} ${notice.closingTime}`,
    ),
    ...(schedule.windows.some(({ label }) => label === '방문접수') ? [OFFICE_GUIDANCE] : []),
    `■ 서류심사대상자 발표 : ${formatPrintedDate(schedule.shortlistAt)} 16:00 이후`,
    `■ 서류제출기간 : ${formatPrintedDate(schedule.documentStart)} ~ ${formatPrintedDate(schedule.documentEnd)} (등기우편 접수)`,
    `■ 당첨자발표 : ${formatPrintedDate(schedule.winnersAt)} 예정`,
    ...SAMPLE_CAUTIONS,
  ];
  return `<script>initParam.downList = ${JSON.stringify(files)};</script>
    <div class="detailTable"><table><tr><td class="cont">${renderParagraphs(lines)}</td></tr></table></div>`;
}

// A revision replaces the earlier post, under a new number and the old date.
export async function registerRoutes(app, { posts, sendDocument }) {
  const findPost = ({ seq }) => posts.listPosts('SH').find(({ id, isSuperseded }) => id === seq && !isSuperseded);

  app.get('/app/lay2/program/:menu/www/brd/:board/list.do', ({ query }, reply) => {
    const currentPosts = posts
      .listPosts('SH')
      .filter(({ isSuperseded }) => !isSuperseded)
      .sort((first, second) => second.id - first.id);
    return sendPage(reply, renderList(currentPosts, Number(query.page ?? 1)));
  });

  app.get('/app/lay2/program/:menu/www/brd/:board/view.do', ({ query }, reply) =>
    findPost(query) ? sendPage(reply, renderPost(findPost(query))) : reply.callNotFound(),
  );

  app.get('/app/com/file/innoFD.do', ({ query }, reply) =>
    findPost(query) ? sendDocument(reply, findPost(query)) : reply.callNotFound(),
  );
}
