// A post is one revision of a sample notice, as a source shows it on a given day.
import { SAMPLE_URL } from '../samples/sampleLinks.js';
import { addBusinessDays } from '../samples/schedules.js';

const TITLE_MARKERS = { ORIGINAL: '', CORRECTION: '[정정공고]', CANCELLATION: '[취소공고]' };
const MAX_REVISION_COUNT = 10;

export const SAMPLE_CAUTIONS = [
  '※ 개발용 예시 공고이므로 실제 신청은 불가합니다.',
  '※ 1세대 1주택만 신청할 수 있으며, 중복 신청하면 모두 무효 처리됩니다.',
];

export const OFFICE_GUIDANCE = '※ 인터넷 신청이 어려운 65세 이상 고령자와 장애인에 한하여 현장접수가 가능합니다.';

export const createSampleUrl = (query) => `${SAMPLE_URL}&${new URLSearchParams(query)}`;

export const formatCompactDate = (date = '') => date.replaceAll('-', '');
export const formatDottedDate = (date = '') => date.replaceAll('-', '.');

export const formatPeriod = (startDate, endDate, closingTime) =>
  `${formatDottedDate(startDate)} 10:00 ~ ${formatDottedDate(endDate)} ${closingTime ?? '17:00'}`;

export const getOfficeAddress = ({ sites: [site] }) => `${site.address} 관리동 1층 접수처`;

/** Returns the period in which the office takes applications, or null if it takes none. */
export function formatOfficePeriod({ notice: { officeDayCount }, schedule: { applyStart, applyEnd } }) {
  if (!officeDayCount) return null;
  const [endDate] = [addBusinessDays(applyStart, officeDayCount - 1), applyEnd].sort();
  return formatPeriod(applyStart, endDate, '16:00');
}

export const formatAreaRange = ({ unitTypes }) => `${unitTypes[0].area} ~ ${unitTypes.at(-1).area}`;

export const countUnits = ({ unitTypes }) => unitTypes.reduce((sum, { unitCount }) => sum + unitCount, 0);

export const slicePage = (rows, page, pageSize) => rows.slice((page - 1) * pageSize, page * pageSize);

export const renderParagraphs = (lines) => lines.map((line) => `<p><span>${line}</span></p>`).join('');

export const sendPage = (reply, body) =>
  reply
    .type('text/html; charset=utf-8')
    .send(`<!DOCTYPE html><html lang="ko"><head><title>예시 공고</title></head><body>${body}</body></html>`);

const listNoticePosts = (notice, today) =>
  notice.revisions
    .map((revision, index) => ({
      ...revision,
      notice,
      id: String(notice.serialNumber * MAX_REVISION_COUNT + index),
      marker: TITLE_MARKERS[revision.kind],
      isSuperseded: index < notice.revisions.length - 1,
      hasOpened: revision.schedule.applyStart <= today,
      hasClosed: revision.schedule.applyEnd < today,
    }))
    .filter(({ postedAt }) => postedAt <= today);

/** Indexes sample notices. Lists are cached, so that a benchmark measures ingestion and not the mocks. */
export function createPostIndex(notices, getToday) {
  const noticesBySerialNumber = new Map(notices.map((notice) => [notice.serialNumber, notice]));
  const cache = new Map();

  /** Returns `compute(today)`, cached under `name` until the date changes or a notice is edited. */
  function getCached(name, compute) {
    const key = `${getToday()}:${name}`;
    if (!cache.has(key)) cache.set(key, compute(getToday()));
    return cache.get(key);
  }

  return {
    getCached,
    /** Returns a source's posts, newest first. */
    listPosts: (source) =>
      getCached(source, (today) =>
        notices
          .filter(({ sources }) => sources.includes(source))
          .flatMap((notice) => listNoticePosts(notice, today))
          .sort((first, second) => second.postedAt.localeCompare(first.postedAt) || second.id - first.id),
      ),
    findPost(id) {
      const notice = noticesBySerialNumber.get(Math.floor(id / MAX_REVISION_COUNT));
      return notice && listNoticePosts(notice, getToday()).find((post) => Number(post.id) === Number(id));
    },
    setRevisions(notice, revisions) {
      notice.revisions = revisions;
      cache.clear();
    },
  };
}
