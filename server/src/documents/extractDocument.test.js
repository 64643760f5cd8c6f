import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { deflateSync } from 'node:zlib';
import PDFDocument from 'pdfkit';
import { writePdf } from '../../../dev/server/documents/writePdf.js';
import { extractDocument } from './extractDocument.js';
import { createNoticePdf, RENTS, SCHEDULE, TITLE } from './fixtures.js';

const noticePdf = await createNoticePdf();

/** Resolves to a small PDF whose one page decompresses to `byteCount` bytes. */
function createCompressedPdf(byteCount) {
  const pdf = new PDFDocument({ compress: false });
  const content = pdf.ref({ Filter: 'FlateDecode' });
  content.end(deflateSync(Buffer.alloc(byteCount, ' '), { level: 1 }));
  pdf.page.dictionary.data.Contents = content;
  pdf.end();
  return buffer(pdf);
}

test('reads the facts and rents of a PDF, each with its page', async () => {
  assert.deepEqual(await extractDocument(noticePdf), {
    facts: { isIncomeTestWaived: true, isAssetTestWaived: true, carLimitKrw: 45_420_000, ...SCHEDULE },
    rents: RENTS.map((rent) => ({ siteName: null, ...rent, page: 2 })),
    pages: {
      isIncomeTestWaived: 1,
      isAssetTestWaived: 1,
      carLimitKrw: 1,
      rents: 2,
      applyStart: 3,
      applyEnd: 3,
      applyEndTime: 3,
      winnersAt: 3,
    },
  });
});

const REFUSED_FILES = {
  HTML_PAGE: () => Buffer.from('\n<!DOCTYPE html><html><body>요청하신 페이지를 찾을 수 없습니다.</body></html>'),
  NOT_PDF: () => Buffer.alloc(0),
  TRUNCATED: () => noticePdf.subarray(0, noticePdf.length / 2),
  CORRUPT: () => Buffer.from('%PDF-1.7\nno objects\n%%EOF'),
  ENCRYPTED: () => writePdf([[TITLE]], { userPassword: 'password' }),
  SCANNED: () => writePdf([['1'], ['2']]),
  TOO_LARGE: () => Buffer.concat([noticePdf], 30 * 2 ** 20 + 1),
  TOO_MANY_PAGES: () => writePdf(Array.from({ length: 301 }, () => [])),
};

for (const [code, createFile] of Object.entries(REFUSED_FILES)) {
  test(`refuses a file as ${code}`, async () => {
    await assert.rejects(extractDocument(await createFile()), { name: 'DocumentError', code });
  });
}

test('ends a parser that exceeds its timeout', async () => {
  await assert.rejects(extractDocument(noticePdf, { limits: { timeoutMs: 1 } }), { code: 'TIMEOUT' });
});

test('ends a parser that exceeds its memory cap outside the heap', async () => {
  const bytes = await createCompressedPdf(150 * 2 ** 20);
  await assert.rejects(extractDocument(bytes), { code: 'OUT_OF_MEMORY' });
});

test('rejects without a refusal when its signal aborts', async () => {
  await assert.rejects(extractDocument(noticePdf, { signal: AbortSignal.abort() }), { name: 'AbortError' });
});
