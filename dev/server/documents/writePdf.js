import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

/**
 * @typedef {string | { text: string, rowSpan?: number, colSpan?: number }} Cell
 * @typedef {string | Cell[][]} Block A paragraph, or the rows of a table
 */

const FONT_PATH = fileURLToPath(new URL('../../../assets/fonts/Pretendard-Regular.otf', import.meta.url));
const FONT_SIZE = 8;
const LINE_HEIGHT = 11;
const MARGIN = 40;

// Shared by all files, because parsing it costs more than writing one.
let font;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Returns the cells of `rows` with their `lines`, `rowIndex` and `columnIndex`. */
function positionCells(rows) {
  const nextFreeRows = [];
  return rows.flatMap((cells, rowIndex) => {
    let columnIndex = 0;
    return cells.map((cell) => {
      const { text = cell, rowSpan = 1, colSpan = 1 } = cell;
      while (nextFreeRows[columnIndex] > rowIndex) columnIndex += 1;
      for (let offset = 0; offset < colSpan; offset += 1) nextFreeRows[columnIndex + offset] = rowIndex + rowSpan;
      return { lines: text.split('\n'), rowIndex, columnIndex, rowSpan, colSpan };
    });
  });
}

// pdfkit's own tables drop the last line of a cell that has a line break.
function drawTable(pdf, rows) {
  const cells = positionCells(rows);
  const columnWidth = (pdf.page.width - 2 * MARGIN) / Math.max(...cells.map((cell) => cell.columnIndex + cell.colSpan));
  const countLines = (index) =>
    Math.max(...cells.filter(({ rowIndex }) => rowIndex === index).map(({ lines }) => lines.length));
  const rowHeights = rows.map((_, index) => (countLines(index) + 1) * LINE_HEIGHT);
  const tableTop = pdf.y;
  for (const { lines, rowIndex, columnIndex, rowSpan, colSpan } of cells) {
    const [left, top] = [MARGIN + columnIndex * columnWidth, tableTop + sumValues(rowHeights.slice(0, rowIndex))];
    const [width, height] = [colSpan * columnWidth, sumValues(rowHeights.slice(rowIndex, rowIndex + rowSpan))];
    pdf.lineWidth(0.5).rect(left, top, width, height).stroke();
    for (const [index, line] of lines.entries()) {
      const y = top + height / 2 + (index - lines.length / 2) * LINE_HEIGHT;
      pdf.text(line, left + (width - pdf.widthOfString(line)) / 2, y, { lineBreak: false });
    }
  }
  Object.assign(pdf, { x: MARGIN, y: tableTop + sumValues(rowHeights) });
}

/**
 * Resolves to a PDF with Korean text and tables, as a Buffer. The blocks of a page must fit on it.
 *
 * @param {Block[][]} pages
 * @param {object} [options] passed to pdfkit
 */
export async function writePdf(pages, options) {
  // Most users of the mock sources never request a document.
  const [{ default: PDFDocument }, fontkit] = await Promise.all([import('pdfkit'), import('fontkit')]);
  font ??= fontkit.openSync(FONT_PATH);
  const pdf = new PDFDocument({ size: 'A4', margin: MARGIN, font, autoFirstPage: false, ...options });
  for (const blocks of pages) {
    pdf.addPage().fontSize(FONT_SIZE);
    for (const block of blocks) {
      if (typeof block === 'string') pdf.text(block);
      else drawTable(pdf, block);
      pdf.moveDown();
    }
  }
  pdf.end();
  return buffer(pdf);
}
