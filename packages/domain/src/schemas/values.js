import * as v from 'valibot';
import { isValidClosingTime, isValidDate, isValidTime } from '../dates.js';
import { APPLICANT_GROUPS } from '../enums.js';
import { REGION_CODES } from '../regions.js';
import { isWebUrl } from '../urls.js';

/** Attaches the description that the OpenAPI document shows. */
export const describeSchema = (schema, description) => v.pipe(schema, v.description(description));

const createFormatSchema = (format, isValid, message) =>
  v.pipe(v.string(message), v.check(isValid, message), v.metadata({ format }));

export const textSchema = v.pipe(v.string(), v.nonEmpty());
export const quantitySchema = v.pipe(v.number(), v.gtValue(0));
export const dateSchema = createFormatSchema('date', isValidDate, 'must be YYYY-MM-DD');
export const timeSchema = createFormatSchema('HH:mm', isValidTime, 'must be HH:mm');
export const closingTimeSchema = createFormatSchema('HH:mm', isValidClosingTime, 'must be HH:mm, 24:00 at the latest');
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const webUrlSchema = createFormatSchema('uri', isWebUrl, 'must be an http or https URL');
export const regionCodeSchema = v.picklist(REGION_CODES);
export const applicantGroupsSchema = v.array(v.picklist(APPLICANT_GROUPS));
