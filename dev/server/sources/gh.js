import {
  countUnits,
  formatAreaRange,
  formatDottedDate,
  formatOfficePeriod,
  formatPeriod,
  getOfficeAddress,
  OFFICE_GUIDANCE,
  SAMPLE_CAUTIONS,
  sendPage,
  slicePage,
} from './posts.js';

const PAGE_SIZE = 10;
// As on the real page. The worker downloads from GH_ORIGIN instead, which is this server.
const FILE_ORIGIN = 'https://apply-cdn.gh.or.kr';
const RENTAL_BOARD = 'sr7150';
const LIST_HEADERS = ['번호', '유형', '공고명', '지역', '첨부', '게시일', '마감일', '상태', '경쟁률', '조회수'];

const getBoard = ({ notice }) => (notice.program.name === '매입임대' ? 'sr7155' : RENTAL_BOARD);

function getStatusText({ hasClosed, hasOpened }) {
  if (hasClosed) return '접수마감';
  return hasOpened ? '접수중' : '공고중';
}

const renderLink = ({ id, kind, notice }, content) =>
  `<a data-previewYn="N" data-pbancNo="${id}" data-pbancKndCd="${kind === 'ORIGINAL' ? '01' : '02'}"
    data-bizTyNm="${notice.program.name}">${content}</a>`;

const renderFields = (fields) =>
  Object.entries(fields)
    .map(([label, value]) => `<tr><th scope="row">${label}</th><td class="txt_l">${value}</td></tr>`)
    .join('');

// GH leaves the 지역, 마감일 and 상태 cells unclosed.
const renderListRow = ([index, post]) => `<tr>
  <td>${index + 1}</td><td>${post.notice.program.name}</td><td>${renderLink(post, post.marker + post.notice.title)}</td>
  <td>${post.notice.sites[0].cityName}시 <td></td><td>${post.postedAt}</td>
  <td>${post.schedule.applyEnd} <td>${getStatusText(post)}
  <td><button type="button" data-pbancNo="${post.id}">확인</button></td><td>0</td>
</tr>`;

function renderList(posts, page) {
  const rows = slicePage([...posts.entries()], page, PAGE_SIZE).map(renderListRow);
  const pageCount = Math.max(1, Math.ceil(posts.length / PAGE_SIZE));
  return `<p class="total_txt">총게시물 : <b>${posts.length}</b>&nbsp; 페이지 : <b>${page}</b>/${pageCount}</p>
    <table class="board_tbl">
      <thead><tr>${LIST_HEADERS.map((header) => `<th scope="col">${header}</th>`).join('')}</tr></thead>
      <tbody>${rows.join('') || '<tr><td class="list_none" colspan="10">자료가 없습니다</td></tr>'}</tbody>
    </table>`;
}

const renderAmount = ({ program }, amountKrw) =>
  `<td>${program.hasListedAmounts ? amountKrw.toLocaleString('en-US') : '공고문 확인'}</td>`;

const renderUnitType = (
  notice,
  { code, group = '', area, unitCount, amountKrw, monthlyRentKrw },
) => `<tr class="tb_house_con">
  <td><button type="button">${code} ${group}</button></td><td>${area}</td><td>${unitCount}</td>
  ${renderAmount(notice, amountKrw)}${renderAmount(notice, monthlyRentKrw)}<td></td>
</tr>`;

function renderSiteTab({ notice, schedule }, site, index) {
  const fields = {
    지구명: site.name,
    소재지: `<span>${site.address}</span>`,
    '전용면적(m²)': formatAreaRange(site),
    모집호수: countUnits(site),
    입주예정월: notice.sites.length > 1 ? '별도안내' : formatDottedDate(notice.moveInMonth),
  };
  const unitTypeRows = site.unitTypes.map((unitType) => renderUnitType(notice, unitType));
  const stages = Object.entries({
    온라인접수기간: formatPeriod(schedule.applyStart, schedule.applyEnd, notice.closingTime),
    ...(notice.officeDayCount > 0 && { 현장접수기간: formatOfficePeriod({ notice, schedule }) }),
    '서류제출대상자 발표일': `${formatDottedDate(schedule.shortlistAt)} 17:00`,
    서류제출기간: formatPeriod(schedule.documentStart, schedule.documentEnd),
    당첨자발표일: `${formatDottedDate(schedule.winnersAt)} 17:00`,
  });
  return `<div id="tab${index + 1}">
    <table><caption>사업지구별 공급정보</caption><tbody>${renderFields(fields)}</tbody></table>
    <h5>주택형 안내</h5><table><tbody class="tb_house">${unitTypeRows.join('')}</tbody></table>
    <h5>공급일정</h5>
    <ul class="bul_list">${stages.map(([label, text]) => `<li><span><b>${label} : </b>${text}</span></li>`).join('')}</ul>
  </div>`;
}

const renderFileLink = (post) =>
  `<a href="${FILE_ORIGIN}/sr/${getBoard(post)}/selectFileDown.do?pbancNo=${post.id}&amp;atchFileDtlSn=1">
    ${post.notice.title} 공고문.pdf (40000 Byte)</a>`;

function renderDetail(post) {
  const { notice } = post;
  const hasOffice = getBoard(post) === RENTAL_BOARD && notice.officeDayCount > 0;
  const office = { 소재지: hasOffice ? getOfficeAddress(notice) : '', 전화번호: notice.phoneNumber };
  const guidanceLines = ['※ 신청방법 : 인터넷 접수', ...(hasOffice ? [OFFICE_GUIDANCE] : []), ...SAMPLE_CAUTIONS];
  const fields = {
    공고명: `<b>${post.marker}${notice.title}</b>`,
    공고상태: getStatusText(post),
    유형: notice.program.name,
    공고일: formatDottedDate(post.postedAt),
    공고문: renderFileLink(post),
  };
  // The purchased-rental board has no tabs; its application dates are on the main page.
  const tabs =
    getBoard(post) === RENTAL_BOARD ? notice.sites.map((site, index) => renderSiteTab(post, site, index)) : [];
  return `<div class="sub_textbox">
    <h5>상세정보</h5><table><caption>청약공고 상세정보</caption><tbody>${renderFields(fields)}</tbody></table>
    ${tabs.join('')}
    <h5>접수처 정보</h5>
    <table><tbody class="tb_infofc">${renderFields(office)}</tbody></table>
    <h5>안내사항</h5><div class="bg_box"><span>${guidanceLines.join('<br>')}</span></div>
  </div>`;
}

const renderCard = (post) =>
  renderLink(post, `<p class="calender_box">신청기간 ${post.schedule.applyStart} ~ ${post.schedule.applyEnd}</p>`);

export const hasCancellations = true;

export async function registerRoutes(app, { posts, sendDocument }) {
  app.get('/co/coa/selectMainView.do', (_request, reply) =>
    sendPage(reply, posts.listPosts('GH').map(renderCard).join('')),
  );

  app.get('/sb/sr/:board/selectPbancRentHouseList.do', ({ params, query }, reply) => {
    const boardPosts = posts.listPosts('GH').filter((post) => getBoard(post) === params.board);
    return sendPage(reply, renderList(boardPosts, Number(query.pageIndex ?? 1)));
  });

  app.get('/sb/sr/:board/selectPbancDetailView.do', ({ query }, reply) => {
    const post = posts.findPost(query.pbancNo);
    return post?.notice.sources.includes('GH') ? sendPage(reply, renderDetail(post)) : reply.callNotFound();
  });

  app.get('/sr/:board/selectFileDown.do', ({ query }, reply) => {
    const post = posts.findPost(query.pbancNo);
    return post?.notice.sources.includes('GH') ? sendDocument(reply, post) : reply.callNotFound();
  });
}
