import { createExclusion } from '../record.js';
import { applyChangeTitle, parseChangePost } from './changeRecord.js';
import { parseChangeTitle } from './changeTitles.js';
import { parseRecruitment } from './recruitmentRecord.js';
import { isRecruitment, isSale } from './titles.js';

function parsePost(payload) {
  const { row, candidates } = payload;
  if (candidates && parseChangeTitle(row.title)) return parseChangePost(payload);
  if (!isRecruitment(row.title)) return createExclusion('EXCLUDED_NOT_RECRUITMENT');
  return isSale(row.title) ? createExclusion('EXCLUDED_SALE') : parseRecruitment(payload);
}

/** Parses `{ row, detail?, candidates? }`: a row of the rental board, its post's facts and a change post's targets. */
export function parseShPayload(payload) {
  const result = parsePost(payload);
  return result.record && payload.row.changeTitle ? { record: applyChangeTitle(result.record, payload) } : result;
}
