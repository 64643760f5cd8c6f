import { JEONSE } from '../samples/programs.js';
import { createSite, getDayNumber, getSerialNumber, listDistricts } from '../samples/sampleParts.js';
import { addBusinessDays, createSchedule, isBusinessDay } from '../samples/schedules.js';
import { formatCompactDate } from './posts.js';

export const apiKey = 'sample-hug-key';

const PROGRAM = { ...JEONSE, sources: ['HUG'], windows: [['', 0, 14]] };
const ROUND_INTERVAL_DAYS = 14;
const REGION_CODES = ['11', '28', '41'];

// A round lasts longer than the interval between rounds, so one is open on any day.
export function createSamples(date, random) {
  if (getDayNumber(date) % ROUND_INTERVAL_DAYS !== 0) return [];
  const postedAt = isBusinessDay(date) ? date : addBusinessDays(date, 1);
  return REGION_CODES.map((regionCode, index) => ({
    serialNumber: getSerialNumber(date, 990 + index),
    program: PROGRAM,
    sources: PROGRAM.sources,
    postedAt,
    sites: listDistricts(regionCode).map((district) => createSite(random, PROGRAM, district, 1)),
    revisions: [{ kind: 'ORIGINAL', postedAt, schedule: createSchedule(PROGRAM, postedAt) }],
  }));
}

export const findPost = (posts, { postedAt, regionCode }) =>
  posts
    .listPosts('HUG')
    .find(({ notice }) => notice.postedAt === postedAt && notice.sites[0].regionCode === regionCode);

// HUG lists one row per dwelling, with no title or notice identifier.
const createRows = ({ notice, schedule }) =>
  notice.sites.flatMap((site) =>
    site.unitTypes.map(({ area, amountKrw }) => ({
      COLL_ANNO_DT: formatCompactDate(notice.postedAt),
      SBSR_RCVI_SDT: `${formatCompactDate(schedule.applyStart)}100000`,
      SBSR_RCVI_EDT: `${formatCompactDate(schedule.applyEnd)}170000`,
      AREA_DCD_NM: site.provinceName,
      AREA_DTL_DCD_NM: `${site.shortProvinceName} ${site.districtName}`,
      TMD_NM: `${site.provinceName} ${site.districtName} 예시동`,
      PROP_KIND_CD2_NM: '다세대주택',
      EXUS_ARA: area,
      LEAS_GUAR_WN: String(amountKrw),
    })),
  );

export async function registerRoutes(app, { posts, sendDocument }) {
  app.get('/SelectListInfo.do', async ({ query }) => {
    if (query.API_KEY !== apiKey) return [];
    const openPosts = posts.listPosts('HUG').filter(({ hasClosed }) => !hasClosed);
    return openPosts.length > 0 ? openPosts.flatMap(createRows) : [{ ERROR_CODE: '03', ERROR_MSG: 'NO_DATA' }];
  });

  app.get('/hug/homepage_file_upload/:fileName', ({ params }, reply) => {
    const getFileName = ({ notice }) => `jeonse_notice_${formatCompactDate(notice.postedAt).slice(2)}.pdf`;
    const post = posts.listPosts('HUG').find((candidate) => getFileName(candidate) === params.fileName);
    return post ? sendDocument(reply, post) : reply.callNotFound();
  });
}
