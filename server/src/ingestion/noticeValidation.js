import { noticeSchema } from '@munpae/domain';
import * as v from 'valibot';

const MISSING_FIELD_CODES = { applyEnd: 'NO_DEADLINE', regionCode: 'NO_REGION', originalUrl: 'NO_URL' };
const MAX_ISSUE_COUNT = 3;

const contentSchema = v.omit(v.strictObject(noticeSchema.entries), ['publishedAt', 'updatedAt']);

/** Returns valibot's first issues as one line that names each path. */
export const formatIssues = (issues) =>
  issues
    .slice(0, MAX_ISSUE_COUNT)
    .map((issue) => [v.getDotPath(issue), issue.message].filter(Boolean).join(': '))
    .join('; ');

/** Returns `{ code, detail }` for a notice that must not be served, otherwise null. Its timestamps are ignored. */
export function findNoticeDefect({ publishedAt, updatedAt, ...content }) {
  const missingField = Object.keys(MISSING_FIELD_CODES).find((field) => !content[field]);
  if (missingField) return { code: MISSING_FIELD_CODES[missingField], detail: `no record gives ${missingField}` };
  const { issues } = v.safeParse(contentSchema, content);
  return issues ? { code: 'INVALID_NOTICE', detail: formatIssues(issues) } : null;
}
