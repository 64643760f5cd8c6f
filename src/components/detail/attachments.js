import { isWebUrl } from '@munpae/domain';

const OTHER_FORMAT_PATTERN = /\.(hwpx?|zip|docx?|xlsx?)$/i;

export const isPdf = ({ name }) => !OTHER_FORMAT_PATTERN.test(name);

/** Ingestion gives this prefix to the file of a revision that a correction has replaced. */
export const isSuperseded = ({ name }) => name.startsWith('(정정 전)');

/** Returns the attachments that can be opened. */
export const listAttachments = (notice) => (notice.attachments ?? []).filter(({ url }) => isWebUrl(url));

const PREFERENCES = [(attachment) => !isSuperseded(attachment), isPdf, ({ name }) => !name.includes('요약')];

/** Returns the notice's main document, or one per block: current, PDF and unabridged, as far as such a file exists. */
export const listMainDocuments = (notice) =>
  PREFERENCES.reduce(
    (documents, isPreferred) => (documents.some(isPreferred) ? documents.filter(isPreferred) : documents),
    listAttachments(notice).filter(({ kind }) => kind === 'NOTICE'),
  );
