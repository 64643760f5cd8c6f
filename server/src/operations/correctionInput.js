import { isDeepStrictEqual } from 'node:util';
import { addMonths, isValidDate } from '@munpae/domain';
import * as v from 'valibot';
import { CORRECTABLE_FIELDS, getFieldSchema, parseWindowPath } from '../ingestion/corrections/correctableFields.js';
import { listActiveScheduleCorrections, setCorrectedDates } from '../ingestion/corrections/correctSchedule.js';
import { locateSite } from '../ingestion/location/index.js';
import { compactValue } from '../ingestion/merging/compactValue.js';
import { repairSchedule } from '../ingestion/merging/repairSchedule.js';
import { SCHEDULE_FIELDS } from '../ingestion/merging/scheduleFields.js';
import { formatIssues } from '../ingestion/noticeValidation.js';
import { CommandError } from './runCommand.js';

const EMPTY_VALUE = 'none';
const MAX_MONTHS_AHEAD = 36;

const jsonSchema = v.pipe(v.string(), v.parseJson());

function parseSite(address) {
  const site = locateSite({ address });
  if (!site.regionCode) throw new CommandError(`sites: "${address}" names no province or district.`);
  return site;
}

/** Converts command-line `text` to the type of `schema`. Other text is returned for validation to reject. */
function convertText(field, text, schema) {
  const { type, item } = schema.wrapped ?? schema;
  if (text === EMPTY_VALUE) return type === 'array' ? [] : null;
  if (type === 'string') return text;
  if (type !== 'array' || text.startsWith('[')) return v.parse(v.fallback(jsonSchema, text), text);
  const items = text.split(item.type === 'picklist' ? /\s*[,;]\s*/ : /\s*;\s*/);
  return field === 'sites' ? items.map(parseSite) : items;
}

/** Reads `<field>=<value>` and returns `{ field, value }`, where `value` matches the field's schema. */
export function parseAssignment(assignment) {
  const [, field, text] = assignment.match(/^([^=]+)=(.+)$/s) ?? [];
  if (!field)
    throw new CommandError(`"${assignment}" is not <field>=<value>. To clear a field, write <field>=${EMPTY_VALUE}.`);
  const schema = getFieldSchema(field);
  if (!schema)
    throw new CommandError(`${field} is not a correctable field. Those are: ${CORRECTABLE_FIELDS.join(', ')}.`);
  const { output, issues } = v.safeParse(schema, convertText(field, text.trim(), schema));
  if (issues) throw new CommandError(`${field}=${text} is invalid: ${formatIssues(issues)}`);
  return { field, value: output === null ? null : compactValue(output) };
}

function assertPlausibleDate({ field, value }, { postedAt }, today) {
  if (!isValidDate(value)) return;
  if (value < postedAt) throw new CommandError(`${field}=${value} is before postedAt, ${postedAt}.`);
  if (value > addMonths(today, MAX_MONTHS_AHEAD)) {
    throw new CommandError(
      `${field}=${value} is more than ${MAX_MONTHS_AHEAD} months ahead. For an undecided date, set isPostponed=true.`,
    );
  }
}

function assertKnownWindow({ field }, { applicationWindows }) {
  const windowId = parseWindowPath(field)?.windowId;
  const windowIds = applicationWindows.map(({ id }) => id);
  if (windowId && !windowIds.includes(windowId)) {
    throw new CommandError(
      `The notice has no window ${windowId}. Its windows are: ${windowIds.join(', ') || EMPTY_VALUE}.`,
    );
  }
}

/** Throws unless the BuildResult, which includes `assignments`, can be published with every corrected value intact. */
export function assertValidCorrections({ sourceNotice, notice, corrections, defect }, assignments, today) {
  if (defect) throw new CommandError(`The notice could not be published: ${defect.code}: ${defect.detail}.`);
  const schedule = setCorrectedDates(sourceNotice, listActiveScheduleCorrections(sourceNotice, corrections));
  for (const assignment of assignments) {
    assertKnownWindow(assignment, schedule);
    assertPlausibleDate(assignment, notice, today);
  }
  const repairedSchedule = repairSchedule(schedule);
  const conflicts = SCHEDULE_FIELDS.filter((field) => !isDeepStrictEqual(schedule[field], repairedSchedule[field]));
  if (conflicts.length === 0) return;
  const lines = conflicts.map((field) => `  ${field}=${JSON.stringify(schedule[field])}`);
  throw new CommandError(
    [`These dates would contradict the rest of the schedule. Set them too, or to ${EMPTY_VALUE}:`, ...lines].join('\n'),
  );
}
