import { createSampleDocument } from '../documents/sampleDocument.js';
import { formatCompactDate } from './posts.js';

export const HUG_API_KEY = 'sample-hug-key';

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

export async function hugRoutes(app, { posts }) {
  app.get('/SelectListInfo.do', async ({ query }) => {
    if (query.API_KEY !== HUG_API_KEY) return [];
    const openPosts = posts.listPosts('HUG').filter(({ hasClosed }) => !hasClosed);
    return openPosts.length > 0 ? openPosts.flatMap(createRows) : [{ ERROR_CODE: '03', ERROR_MSG: 'NO_DATA' }];
  });

  app.get('/hug/homepage_file_upload/:fileName', async ({ params }, reply) => {
    const getFileName = ({ notice }) => `jeonse_notice_${formatCompactDate(notice.postedAt).slice(2)}.pdf`;
    const post = posts.listPosts('HUG').find((candidate) => getFileName(candidate) === params.fileName);
    return post ? reply.type('application/pdf').send(await createSampleDocument(post)) : reply.callNotFound();
  });
}
