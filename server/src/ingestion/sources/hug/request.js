import { readApiDocument } from '../../http/responses.js';
import { catchSourceError, SourceError } from '../../http/sourceError.js';
import { groupBy } from '../../parsing/values.js';
import { restoreAbsentRows } from '../absentRows.js';
import { checkListSize } from '../listSize.js';
import { saveValidPayloads } from '../validation.js';
import { getSourceId } from './parse.js';

export { parseHugPayload as parsePayload } from './parse.js';

const DATASET = { name: 'HUG' };
const NO_DATA_CODE = 3;
const ROW_FIELDS = {
  keyFields: ['AREA_DTL_DCD_NM', 'TMD_NM', 'PROP_KIND_CD2_NM', 'EXUS_ARA', 'LEAS_GUAR_WN'],
  noticeFields: ['SBSR_RCVI_SDT', 'SBSR_RCVI_EDT'],
};
// The documented answer between rounds is NO_DATA, but an empty array is seen then too, also without a valid key.
const EMPTY_ARRAY_WARNING = {
  code: 'EMPTY_RESPONSE',
  message: 'received an empty array: either no round is open or HUG_API_KEY is invalid',
};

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
  if (document.length === 0) return { rows: [], warning: EMPTY_ARRAY_WARNING };
  return { rows: document.map(normalizeRow) };
}

const fetchRows = (client) =>
  client.sendRequest({ dataset: DATASET, path: '/SelectListInfo.do', readResponse: readRows });

// HUG declares no total, so only the stored record can show that a response is incomplete.
async function createPayload(run, sourceId, receivedRows) {
  const { rows, absentCount } = await restoreAbsentRows(run, sourceId, receivedRows, ROW_FIELDS);
  if (absentCount > 0) {
    const message = `${absentCount} of the ${rows.length} dwellings of ${sourceId} are absent`;
    run.reportError(DATASET, new SourceError('UNAVAILABLE', message));
  }
  return { rows };
}

export async function collect(run) {
  const { value: { rows, warning } = {}, error } = await catchSourceError(fetchRows(run.client));
  if (error) return run.reportError(DATASET, error);
  if (warning) return run.reportWarning(warning);

  run.counts.rows = rows.length;
  const payloads = [];
  // Equal rows are different dwellings of one building, so none is removed.
  for (const [sourceId, noticeRows] of groupBy(rows, getSourceId)) {
    payloads.push(await createPayload(run, sourceId, noticeRows));
  }
  const deadlines = (await saveValidPayloads(run, DATASET, payloads)).map(({ applyEnd }) => applyEnd);
  checkListSize(run, DATASET, 'dwellings', deadlines);
}

export const checkAccess = ({ client, checkDataset }) => checkDataset(DATASET, fetchRows(client));
