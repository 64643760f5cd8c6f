import { readApiDocument } from '../../http/responses.js';
import { catchSourceError, SourceError } from '../../http/sourceError.js';
import { groupBy, sortByContent } from '../../parsing/values.js';
import { saveValidPayloads } from '../validation.js';
import { getSourceId } from './parse.js';

export { parseHugPayload as parsePayload } from './parse.js';

const DATASET = { name: 'HUG' };
const NO_DATA_CODE = 3;

// HUG's guide shows a row number, and field names with a leading space.
function normalizeRow(rawRow) {
  const { RN, ...row } = Object.fromEntries(Object.entries(rawRow ?? {}).map(([name, value]) => [name.trim(), value]));
  return row;
}

function readRows(response) {
  const document = readApiDocument(response);
  const errorCode = [document].flat()[0]?.ERROR_CODE;
  if (Number(errorCode) === NO_DATA_CODE) return { rows: [] };
  if (errorCode !== undefined) {
    const code = /^\d{1,3}$/.test(errorCode) ? errorCode : 'unknown';
    throw new SourceError('UNAVAILABLE', `provider error (ERROR_CODE ${code})`);
  }
  if (!Array.isArray(document)) throw new SourceError('FORMAT', 'the response is not an array');
  // Between rounds the documented answer is NO_DATA. An empty array is what a request without a key gets.
  if (document.length === 0) throw new SourceError('AUTH', 'received an empty array, so the key may be invalid');
  return { rows: document.map(normalizeRow) };
}

const fetchRows = (client) =>
  client.sendRequest({ dataset: DATASET, path: '/SelectListInfo.do', readResponse: readRows });

export async function collect(run) {
  const { value: { rows } = { rows: [] }, error } = await catchSourceError(fetchRows(run.client));
  if (error) run.reportError(DATASET, error);
  run.counts.rows = rows.length;
  // Equal rows are different dwellings of one building, so none is removed.
  const payloads = [...groupBy(rows, getSourceId).values()].map((noticeRows) => ({ rows: sortByContent(noticeRows) }));
  await saveValidPayloads(run, DATASET, payloads);
}

export const checkAccess = ({ client, checkDataset }) => checkDataset(DATASET, fetchRows(client));
