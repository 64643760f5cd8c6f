import { checkServiceKey } from './gateway.js';
import { createLhUrl } from './lh.js';
import { countUnits, createSampleUrl, formatCompactDate, slicePage } from './posts.js';

const OPERATIONS = { RENTAL: 'rsdtRcritNtcList', SALE: 'ltRsdtRcritNtcList' };
const REVISION_NAMES = { ORIGINAL: '일반공고', CORRECTION: '정정공고', CANCELLATION: '취소공고' };
const SUPPLY_TYPE_NAMES = { 든든전세주택: '매입임대', '청년 매입임대': '매입임대', '10년 공공임대': '10년임대' };

function createRow(post, site, index) {
  const { notice, schedule } = post;
  const isLhNotice = notice.sources[0] === 'LH';
  const isRental = notice.program.tenure === 'RENTAL';
  const portalUrl = createSampleUrl({ pblancId: post.id });
  return {
    pblancId: post.id,
    houseSn: index + 1,
    sttusNm: REVISION_NAMES[post.kind],
    beforePblancId: post.kind === 'ORIGINAL' ? '' : String(post.id - 1),
    pblancNm: isRental ? notice.title : post.marker + notice.title,
    suplyInsttNm: isLhNotice ? 'LH' : `${site.shortProvinceName}예시개발공사`,
    houseTyNm: '아파트',
    rcritPblancDe: formatCompactDate(notice.postedAt),
    beginDe: formatCompactDate(schedule.applyStart),
    endDe: formatCompactDate(schedule.applyEnd),
    przwnerPresnatnDe: formatCompactDate(schedule.winnersAt),
    refrnc: notice.phoneNumber && `콜센터 : ${notice.phoneNumber} (평일 : 09:00 ~ 18:00)`,
    url: isLhNotice ? createLhUrl(post) : portalUrl,
    pcUrl: portalUrl,
    mobileUrl: portalUrl,
    hsmpNm: site.name,
    brtcNm: site.provinceName,
    signguNm: site.districtName,
    fullAdres: `${site.address} `,
    pnu: '',
    sumSuplyCo: countUnits(site),
    ...(isRental && {
      suplyTyNm: SUPPLY_TYPE_NAMES[notice.program.name] ?? notice.program.name,
      rentGtn: site.unitTypes[0].amountKrw,
      mtRntchrg: site.unitTypes[0].monthlyRentKrw,
    }),
    // Programs of scattered homes state terms instead of amounts, and have one row per district.
    ...(notice.program.terms && { houseSn: 0, hsmpNm: '', fullAdres: '', rentGtn: 0, mtRntchrg: 0 }),
  };
}

export const hasCancellations = true;

export async function registerRoutes(app, { posts }) {
  app.addHook('onRequest', checkServiceKey);

  for (const [tenure, operation] of Object.entries(OPERATIONS)) {
    app.get(`/1613000/HWSPR02/${operation}`, async ({ query: { pageNo = '1', numOfRows = '10' } }) => {
      // The portal drops closed notices.
      const rows = posts
        .listPosts('MYHOME')
        .filter(({ notice, hasClosed }) => notice.program.tenure === tenure && !hasClosed)
        .flatMap((post) => post.notice.sites.map((site, index) => createRow(post, site, index)));
      const item = slicePage(rows, pageNo, numOfRows);
      if (item.length === 0) return { response: { header: { resultCode: '03', resultMsg: 'NODATA_ERROR' } } };
      const body = { totalCount: String(rows.length), numOfRows, pageNo, item };
      return { response: { header: { resultCode: '00', resultMsg: 'NORMAL SERVICE' }, body } };
    });
  }
}
