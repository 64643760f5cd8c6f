import { load } from 'cheerio';
import { assertSuccessStatus, createUnknownPageError } from '../../http/responses.js';
import { SourceError } from '../../http/sourceError.js';
import { parseDate } from '../../parsing/dates.js';
import { parsePhone } from '../../parsing/phone.js';
import { readPostFacts } from '../../parsing/posts/facts.js';
import { normalizeField, parseText } from '../../parsing/text.js';
import { readTotalCount } from '../paging.js';
import { listQualifiers } from './changeContent.js';

const REMOVED_POST_PATTERN = /해당 데이터를 찾을 수 없습니다/;
const FILE_LIST_PATTERN = /initParam\.downList\s*=\s*(\[\s*\{.*?\}\s*\])/s;

function readListRow(tableRow, dateIndex) {
  const link = tableRow.find('a[onclick*="getDetailView"]').first();
  link.find('.icoNew').remove();
  const row = {
    seq: link.attr('onclick')?.match(/getDetailView\(\s*['"]?(\d+)/)?.[1],
    title: parseText(link.text()),
    postedAt: parseDate(tableRow.children().eq(dateIndex).text()),
  };
  if (!Object.values(row).every(Boolean)) throw new SourceError('FORMAT', 'a row lacks its seq, title or date');
  return row;
}

/** Returns `{ rows, totalCount, pageNumber, pageCount }`, where each row is `{ seq, title, postedAt }`. */
export function readListPage({ status, text }) {
  assertSuccessStatus(status);
  const $ = load(text);
  const headers = $('#listTb thead th')
    .toArray()
    .map((header) => parseText($(header).text()));
  if (!headers.includes('등록일')) throw createUnknownPageError();
  const summary = normalizeField($('.topTxt').first().text()).replaceAll(' ', '');
  const [, total, pageNumber, pageCount] = summary.match(/총([\d,]+)건\[(\d+)\/(\d+)/) ?? [];
  const tableRows = $('#listTb tbody tr')
    .toArray()
    .map((tableRow) => $(tableRow))
    .filter((tableRow) => tableRow.children().length > 1);
  return {
    totalCount: readTotalCount(total, 'topTxt'),
    pageNumber: Number(pageNumber),
    pageCount: Number(pageCount),
    rows: tableRows.map((tableRow) => readListRow(tableRow, headers.indexOf('등록일'))),
  };
}

const readFiles = (scriptText) =>
  JSON.parse(scriptText.match(FILE_LIST_PATTERN)?.[1] ?? '[]').map(({ brdId, seq, fileTp, fileSeq, oriFileNm }) => ({
    name: oriFileNm,
    ...{ brdId, seq, fileTp, fileSeq },
  }));

/**
 * Returns `{ facts, files, departmentPhone }`, or null for a removed post, which gives a 404, the list or an alert.
 * A post that announces a change under `changeTitle` also has that title and its `qualifiers`.
 */
export function readPostPage({ status, text }, changeTitle) {
  if (status === 404) return null;
  assertSuccessStatus(status);
  const $ = load(text);
  const [body] = $('td.cont');
  if (!body) {
    if ($('#listTb').length > 0 || REMOVED_POST_PATTERN.test(text)) return null;
    throw createUnknownPageError();
  }
  return {
    facts: readPostFacts(body),
    files: readFiles($('script').text()),
    departmentPhone: parsePhone($('ul.personInfo').text()),
    ...(changeTitle && { changeTitle, qualifiers: listQualifiers(body) }),
  };
}
