import { load } from 'cheerio';
import { assertSuccessStatus } from '../../http/responses.js';
import { SourceError } from '../../http/sourceError.js';
import { parseText } from '../../parsing/text.js';
import { readTotalCount } from '../paging.js';

const LIST_COLUMNS = { typeName: '유형', areaName: '지역', postedAt: '게시일', closingDate: '마감일', status: '상태' };

const getText = (selection) => parseText(selection.text()) ?? '';
const listElements = ($, selection) => selection.toArray().map((element) => $(element));

// GH leaves cells unclosed, which only an HTML5 parser such as cheerio's default reads correctly.
function loadPage({ status, text }, requiredSelector) {
  assertSuccessStatus(status);
  const $ = load(text);
  if ($(requiredSelector).length > 0) return $;
  const message = 'received a maintenance page, a waiting room or an unknown layout';
  throw new SourceError('UNAVAILABLE', message, { isRetryable: true });
}

/** Returns `{ rows, totalCount }`. Cells are found by their header, and the row number and view count are left out. */
export function readListPage(response) {
  const $ = loadPage(response, 'table.board_tbl th:contains("공고명")');
  const headers = listElements($, $('table.board_tbl thead th')).map(getText);
  const rows = listElements($, $('table.board_tbl tbody tr:not(:has(td.list_none))')).map((tableRow) => {
    const link = tableRow.find('a[data-pbancno]').first();
    const cells = Object.entries(LIST_COLUMNS)
      .filter(([, header]) => headers.includes(header))
      .map(([field, header]) => [field, getText(tableRow.children().eq(headers.indexOf(header)))]);
    return {
      pbancNo: link.attr('data-pbancno') ?? '',
      pbancKndCd: link.attr('data-pbanckndcd') ?? '',
      title: getText(link),
      ...Object.fromEntries(cells),
    };
  });
  const [, rowTotal] = getText($('.total_txt')).match(/총 ?게시물 ?: ?([\d,]+)/) ?? [];
  return { rows, totalCount: readTotalCount(rowTotal, 'total_txt') };
}

/** Returns the application period on each card of the main page, by `pbancNo`. Cards repeat, some without an end. */
export function readMainPage(response) {
  assertSuccessStatus(response.status);
  const $ = load(response.text);
  const periods = listElements($, $('a[data-pbancno]:has(.calender_box)'))
    .map((card) => [card.attr('data-pbancno'), getText(card.find('.calender_box')).replace(/^신청기간 ?/, '')])
    .sort(([, first], [, second]) => first.length - second.length);
  return new Map(periods);
}

function getCellText(container, label) {
  const cell = container.find(`th:contains("${label}")`).first().next('td').clone();
  cell.find('button').remove();
  return getText(cell);
}

function readComplex($, tab) {
  // The tab's other table has a 소재지 too, which is the reception office.
  const table = tab.find('table:has(caption:contains("사업지구별 공급정보"))');
  return {
    name: getCellText(table, '지구명'),
    address: getCellText(table, '소재지'),
    area: getCellText(table, '전용면적'),
    units: getCellText(table, '모집호수'),
    moveInMonth: getCellText(table, '입주예정월'),
    unitTypes: listElements($, tab.find('tr.tb_house_con')).map((tableRow) => {
      const [label, area, units, deposit, monthlyRent] = listElements($, tableRow.children('td')).map(getText);
      return { label, area, units, deposit, monthlyRent };
    }),
    scheduleLines: listElements($, tab.find('ul.bul_list li:has(b)')).map(getText),
  };
}

/** Returns the text of a notice's page, or null when the page does not exist. */
export function readDetailPage(response) {
  if (response.status === 404) return null;
  const $ = loadPage(response, '.sub_textbox caption:contains("청약공고 상세정보")');
  const content = $('.sub_textbox');
  content.find('br').replaceWith('\n');
  // 안내사항 repeats in each tab, and the last one belongs to the whole notice.
  const getSectionText = (heading) =>
    content
      .find(`h5:contains("${heading}")`)
      .last()
      .next()
      .text()
      .replace(/[^\S\n]+/g, ' ')
      .trim();
  const tabs = listElements($, content.find('div[id^="tab"]')).filter((tab) => /^tab\d+$/.test(tab.attr('id')));
  const offices = listElements($, content.find('.tb_infofc'));
  return {
    complexes: tabs.map((tab) => readComplex($, tab)),
    phones: offices.map((office) => getCellText(office, '전화번호')),
    officeAddresses: offices.map((office) => getCellText(office, '소재지')),
    files: listElements($, content.find('a[href*="selectFileDown.do"]')).map((link) => ({
      name: getText(link).replace(/ ?\([\d,]+ ?Byte\)$/i, ''),
      href: link.attr('href'),
    })),
    guidance: getSectionText('안내사항'),
    remarks: getSectionText('기타사항'),
  };
}
