import * as operator from '../../../server/src/operations/noticeCorrections.js';
import { setUpIngestion } from './harness.js';
import { createLhRow } from './providers.js';

export const REASON = '공고문 3쪽';

/** Like `setUpIngestion`, after one run and with `setFields(id, ...assignments)`. */
export async function setUpNotices(context, state = { lhRows: [createLhRow(1)] }) {
  const ingestion = await setUpIngestion(context, state);
  await ingestion.ingest();
  return { ...ingestion, setFields: (id, ...assignments) => operator.setFields(ingestion, id, assignments, REASON) };
}
