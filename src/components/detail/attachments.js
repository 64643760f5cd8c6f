import { isWebUrl } from '@munpae/domain';

/** Returns the attachments that can be opened. */
export const listAttachments = (notice) => (notice.attachments ?? []).filter(({ url }) => isWebUrl(url));

const OTHER_FORMAT_PATTERN = /\.(hwpx?|zip|docx?|xlsx?)$/i;

/** Returns `{ url, isPdf }` of the notice's main document, preferring a PDF, or null. */
export function findMainDocument(notice) {
  const documents = listAttachments(notice).filter(({ kind }) => kind === 'NOTICE');
  const pdfUrl = documents.find(({ name }) => !OTHER_FORMAT_PATTERN.test(name))?.url ?? notice.document?.url;
  if (isWebUrl(pdfUrl)) return { url: pdfUrl, isPdf: true };
  return documents.length > 0 ? { url: documents[0].url, isPdf: false } : null;
}
