import { toKoreaDate, toKoreaTime } from '@munpae/domain';
import { checkServiceKey } from './gateway.js';
import { createDetailDatasets, createSupplyDatasets, getSystemCode } from './lhDatasets.js';
import { createSampleUrl, formatCompactDate, formatDottedDate, slicePage } from './posts.js';

const MAX_PAGE_SIZE = 100;

// Program name → UPP_AIS_TP_CD, UPP_AIS_TP_NM, AIS_TP_CD, AIS_TP_CD_NM, SPL_INF_TP_CD.
const TYPE_CODES = {
  행복주택: ['06', '임대주택', '10', '행복주택', '063'],
  국민임대: ['06', '임대주택', '07', '국민임대', '062'],
  영구임대: ['06', '임대주택', '09', '영구임대', '062'],
  통합공공임대: ['06', '임대주택', '48', '통합공공임대', '062'],
  든든전세주택: ['13', '주거복지', '26', '매입임대', '144'],
  '청년 매입임대': ['13', '주거복지', '26', '매입임대', '131'],
  전세임대: ['13', '주거복지', '17', '전세임대', '137'],
  '10년 공공임대': ['06', '임대주택', '08', '공공임대', '060'],
  공공분양: ['05', '분양주택', '05', '분양주택', '050'],
  신혼희망타운: ['39', '공공분양(신혼희망)', '39', '공공분양(신혼희망)', '390'],
};

const getPanId = ({ id }) => id.padStart(10, '0');

/** Returns a post's link. MYHOME repeats it, and its `panId` identifies the duplicate. */
export function createLhUrl(post) {
  const [uppAisTpCd, , aisTpCd] = TYPE_CODES[post.notice.program.name];
  return createSampleUrl({ panId: getPanId(post), ccrCnntSysDsCd: getSystemCode(post.notice), uppAisTpCd, aisTpCd });
}

function getStatusText({ kind, hasClosed, hasOpened, isSuperseded }) {
  if (hasClosed || kind === 'CANCELLATION') return '접수마감';
  if (isSuperseded) return '정정공고중';
  return hasOpened ? '접수중' : '공고중';
}

function createListRow(post) {
  const { notice } = post;
  const [UPP_AIS_TP_CD, UPP_AIS_TP_NM, AIS_TP_CD, AIS_TP_CD_NM, SPL_INF_TP_CD] = TYPE_CODES[notice.program.name];
  return {
    PAN_ID: getPanId(post),
    PAN_NM: post.marker + notice.title,
    PAN_DT: formatCompactDate(notice.postedAt),
    PAN_NT_ST_DT: formatDottedDate(post.postedAt),
    CLSG_DT: formatDottedDate(post.schedule.applyEnd),
    PAN_SS: getStatusText(post),
    CNP_CD_NM: notice.sites[0].provinceName,
    UPP_AIS_TP_CD,
    UPP_AIS_TP_NM,
    AIS_TP_CD,
    AIS_TP_CD_NM,
    SPL_INF_TP_CD,
    CCR_CNNT_SYS_DS_CD: getSystemCode(notice),
    DTL_URL: createLhUrl(post),
    DTL_URL_MOB: createLhUrl(post),
  };
}

export const hasCancellations = true;

export async function registerRoutes(app, { posts, clock }) {
  app.addHook('onRequest', checkServiceKey);

  function createEnvelope({ serviceKey, ...query }, datasets) {
    const responseTime = `${toKoreaDate(clock.now())}${toKoreaTime(clock.now())}00`.replace(/\D/g, '');
    return [{ dsSch: [query] }, { ...datasets, resHeader: [{ RS_DTTM: responseTime, SS_CODE: 'Y' }] }];
  }

  app.get('/B552555/lhLeaseNoticeInfo1/lhLeaseNoticeInfo1', async ({ query }) => {
    const isInRange = (date, start = '0', end = '9') =>
      formatCompactDate(date) >= start && formatCompactDate(date) <= end;
    const matches = posts.getCached(JSON.stringify({ ...query, PAGE: null }), () =>
      posts
        .listPosts('LH')
        .filter(({ postedAt }) => isInRange(postedAt, query.PAN_ST_DT, query.PAN_ED_DT))
        .filter(({ schedule }) => isInRange(schedule.applyEnd, query.CLSG_ST_DT, query.CLSG_ED_DT))
        .filter(({ notice }) => [undefined, TYPE_CODES[notice.program.name][0]].includes(query.UPP_AIS_TP_CD)),
    );
    const dsList = slicePage([...matches.entries()], query.PAGE, Math.min(query.PG_SZ, MAX_PAGE_SIZE)).map(
      ([index, post]) => ({ ...createListRow(post), RNUM: String(index + 1), ALL_CNT: String(matches.length) }),
    );
    return createEnvelope(query, { dsList });
  });

  for (const [path, createDatasets] of [
    ['/B552555/lhLeaseNoticeDtlInfo1/getLeaseNoticeDtlInfo1', createDetailDatasets],
    ['/B552555/lhLeaseNoticeSplInfo1/getLeaseNoticeSplInfo1', createSupplyDatasets],
  ]) {
    app.get(path, async ({ query }) => {
      const post = posts.findPost(query.PAN_ID);
      return createEnvelope(query, post?.notice.hasDetail ? createDatasets(post) : {});
    });
  }
}
