import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

/**
 * @typedef {string | { text: string, rowSpan?: number, colSpan?: number }} Cell
 * @typedef {string | Cell[][]} Block A paragraph, or the rows of a table
 */

const FONT_PATH = fileURLToPath(new URL('../../../assets/fonts/Pretendard-Regular.otf', import.meta.url));
const CELL_STYLE = { align: { x: 'center', y: 'center' }, border: 0.5, padding: 5 };

/**
 * Resolves to a PDF with Korean text and tables, as a Buffer.
 *
 * @param {Block[][]} pages
 * @param {object} [options] passed to pdfkit
 */
export async function writePdf(pages, options) {
  // Most users of the mock sources never request a document.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({ size: 'A4', margin: 40, font: FONT_PATH, autoFirstPage: false, ...options });
  for (const blocks of pages) {
    pdf.addPage().fontSize(9);
    for (const block of blocks) {
      if (typeof block === 'string') pdf.text(block);
      else pdf.table({ data: block, defaultStyle: CELL_STYLE });
      pdf.moveDown();
    }
  }
  pdf.end();
  return buffer(pdf);
}
