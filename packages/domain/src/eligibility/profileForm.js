// A draft holds the form's state: text for typed answers, a list of texts for dates, an object of answers for
// flags, and null for "not sure".
import { parseAmount } from '../amountParsing.js';
import { addDays, addMonths } from '../dates.js';
import { formatKrw } from '../formatting.js';
import { addImpliedAnswers } from './applicant.js';
import { parseDateInput } from './dateInput.js';
import { listConflicts } from './profileConflicts.js';
import { isQuestionRelevant, PROFILE_QUESTIONS } from './profileQuestions.js';

const SELECTION_TYPES = ['CHOICE', 'FLAGS', 'DISTRICT'];

// The answers that a change of address makes obsolete, with their blank values.
const DEPENDENT_ANSWERS = {
  residenceRegionCode: { residenceDistrict: null, districtMoveInDate: '', regionMoveInDate: '' },
  residenceDistrict: { districtMoveInDate: '' },
  workRegionCode: { workDistrict: null },
};

function parseCountInput(input, max) {
  const count = Number(/^(\d+)\s*(명|인|인\s*가구|회|people)?$/.exec(input.normalize('NFKC').trim())?.[1]);
  return count >= 1 && count <= max ? { value: count } : { error: 'COUNT_RANGE' };
}

/** Reads the text of one field. Returns `{ value }`, `{ error }`, or `{}` for a blank field. */
export function parseAnswerText({ type, max, maxYearsAgo, maxDaysAhead = 0 }, text, today) {
  if (text.trim() === '') return type === 'DATE_LIST' ? { error: 'DATE_BLANK' } : {};
  if (type === 'AMOUNT') return parseAmount(text);
  if (type === 'COUNT') return parseCountInput(text, max);
  return parseDateInput(text, { minDate: addMonths(today, -12 * maxYearsAgo), maxDate: addDays(today, maxDaysAhead) });
}

function parseAnswer(question, answer, today) {
  if (SELECTION_TYPES.includes(question.type) || answer === null) return { value: answer };
  if (question.type !== 'DATE_LIST') return parseAnswerText(question, answer, today);
  const results = answer.map((text) => parseAnswerText(question, text, today));
  const index = results.findIndex(({ error }) => error);
  return index < 0 ? { value: results.map(({ value }) => value) } : { ...results[index], index };
}

/**
 * Returns `{ profile, questions, errors }`: the readable answers, the questions that matter given the earlier
 * answers, and `{ field, error, index }` for each unreadable or contradictory one. Other answers are left out.
 */
export function parseProfileDraft(draft, today) {
  const profile = {};
  const questions = [];
  const errors = [];
  for (const question of PROFILE_QUESTIONS) {
    if (!isQuestionRelevant(question, profile, today)) continue;
    const { field } = question;
    const { value, error, index = 0 } = parseAnswer(question, draft[field], today);
    questions.push(question);
    if (error) errors.push({ field, error, index });
    for (const [key, answer] of question.flags ? Object.entries(value) : [[field, value]]) {
      if (answer != null) profile[key] = answer;
    }
  }
  return { profile, questions, errors: [...errors, ...listConflicts(profile)] };
}

const formatDateInput = (date) => date.replace(/-/g, '.');

// Earlier releases did not ask someone who lives alone about other homeowners.
function getFlag(profile, flag) {
  const isImplied = flag === 'hasHomeownerInHousehold' && profile.isHomeowner === false;
  return (isImplied ? addImpliedAnswers(profile) : profile)[flag] ?? null;
}

function formatAnswer({ type, field, flags }, profile, locale) {
  if (flags) return Object.fromEntries(flags.map((flag) => [flag, getFlag(profile, flag)]));
  const value = profile[field];
  if (SELECTION_TYPES.includes(type)) return value ?? null;
  if (type === 'DATE_LIST') return value?.map(formatDateInput) ?? null;
  if (value == null) return '';
  if (type === 'DATE') return formatDateInput(value);
  return type === 'AMOUNT' ? formatKrw(value, locale) : String(value);
}

/** Returns the draft that shows a saved profile, or an empty draft for null. */
export const createProfileDraft = (profile, locale) =>
  Object.fromEntries(
    PROFILE_QUESTIONS.map((question) => [question.field, formatAnswer(question, profile ?? {}, locale)]),
  );

/** Returns `draft` with a new answer, and without the answers that it makes obsolete. */
export const updateProfileDraft = (draft, field, answer) =>
  draft[field] === answer ? draft : { ...draft, ...DEPENDENT_ANSWERS[field], [field]: answer };
