import { getDocumentProxy } from 'unpdf';
import { DocumentError } from '../documentError.js';

/**
 * @typedef {{ text: string, left: number, right: number, y: number, size: number }} Fragment
 * @typedef {{ width: number, height: number, fragments: Fragment[] }} PdfPage Points from the top left corner
 */

// A scanner can add a page number or a stamp as text.
const MIN_CHARACTERS_PER_PAGE = 40;

/** @returns {PdfPage} */
function toPdfPage({ width, height, transform: [a, b, c, d, e, f] }, items) {
  const fragments = items
    .filter((item) => item.height > 0 && item.str.trim())
    .map((item) => {
      const [, , , , x, y] = item.transform;
      const left = a * x + c * y + e;
      return { text: item.str, left, right: left + item.width, y: b * x + d * y + f, size: item.height };
    });
  return { width, height, fragments };
}

async function parsePages(bytes, maxPageCount) {
  // By default PDF.js skips what it cannot parse, which could drop the sentence that waives a printed limit.
  const pdf = await getDocumentProxy(bytes, { stopAtErrors: true, verbosity: 0 });
  if (pdf.numPages > maxPageCount) {
    throw new DocumentError('TOO_MANY_PAGES', `the file has ${pdf.numPages} pages; the limit is ${maxPageCount}`);
  }
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    pages.push(toPdfPage(page.getViewport({ scale: 1 }), (await page.getTextContent()).items));
  }
  return pages;
}

/** Resolves to the positioned text of each page of a PDF. Rejects with a DocumentError. */
export async function readPdfPages(bytes, maxPageCount) {
  const pages = await parsePages(bytes, maxPageCount).catch((error) => {
    if (error instanceof DocumentError) throw error;
    if (error.name === 'PasswordException') throw new DocumentError('ENCRYPTED', 'the file needs a password');
    throw new DocumentError('CORRUPT', `the file cannot be parsed (${error.message})`);
  });
  const characterCount = pages.flatMap(({ fragments }) => fragments).reduce((sum, { text }) => sum + text.length, 0);
  if (characterCount < MIN_CHARACTERS_PER_PAGE * pages.length) {
    throw new DocumentError('SCANNED', `the file has almost no text (${characterCount} characters)`);
  }
  return pages;
}
