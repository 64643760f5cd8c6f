import { isDeepStrictEqual } from 'node:util';
import { getPageKeyFact, noticeDocumentSchema } from '@munpae/domain';
import { isAgencySource } from '../../ingestion/aliases.js';
import { compactValue } from '../../ingestion/merging/compactValue.js';
import { pickFields } from '../../ingestion/merging/scheduleFields.js';
import { getDocumentState, listLatestRecords, listNoticeFiles } from '../revisions.js';
import { applyDates } from './applyDates.js';
import { applyMethods } from './applyMethods.js';
import { applyRents } from './applyRents.js';

/**
 * @typedef {object} DocumentChange
 * @property {object} [values] Notice fields to replace
 * @property {Record<string, number>} [pages] The page of each replaced field that has no page of its own
 * @property {string[]} [cautions]
 */

const ELIGIBILITY_FACTS = Object.keys(noticeDocumentSchema.entries).filter(
  (name) => name !== 'url' && name !== 'pages',
);
// Without its detail, a record has the programme's defaults in these fields.
const DEFAULTED_FIELDS = ['contact', 'applicationMethods'];

/** Keeps the facts on which all files agree, and the rents of the first, which is the one that page links open. */
function combineExtractions([first, ...others]) {
  const isUnanimous = ([name, value]) => others.every(({ facts }) => isDeepStrictEqual(facts[name], value));
  return {
    facts: Object.fromEntries(Object.entries(first.facts).filter(isUnanimous)),
    rents: first.rents.filter(({ siteName }) => siteName || others.length === 0),
    pages: first.pages,
  };
}

/** @returns {DocumentChange} */
function applyContact({ contact }, { facts, pages }, isReplaceable) {
  if (!facts.contactPhone || facts.contactPhone === contact || !isReplaceable('contact')) return {};
  return { values: { contact: facts.contactPhone }, pages: { contact: pages.contactPhone } };
}

/**
 * Returns the merged `content` of a notice with what its document says, or `content` itself if the latest revision has
 * none. The document ranks below the agency's current rows, and above portals, earlier revisions and defaults.
 *
 * @param options.records the ranked records of the notice
 * @param options.documentsByAlias the result of `loadDocuments`
 * @param options.fieldAliases the record that gave each known field of `content`
 */
export function applyDocument(content, { records, documentsByAlias, fieldAliases }) {
  if (!records.some(({ alias }) => documentsByAlias.has(alias))) return content;
  const { documents, isComplete } = getDocumentState(records, documentsByAlias);
  if (!isComplete) return content;

  function isReplaceable(field) {
    const record = records.find(({ alias }) => alias === fieldAliases[field]);
    if (!record || record.isSuperseded || !isAgencySource(record.source)) return true;
    return !record.hasDetail && DEFAULTED_FIELDS.includes(field);
  }
  const extraction = combineExtractions(documents.map((stored) => stored.extraction));
  const notice = { ...content };
  const changes = [];
  for (const applyPart of [applyDates, applyMethods, applyRents, applyContact]) {
    changes.push(applyPart(notice, extraction, isReplaceable));
    Object.assign(notice, changes.at(-1).values);
  }
  const factNames = ELIGIBILITY_FACTS.filter((name) => name in extraction.facts);
  const pageKeys = Object.keys(extraction.pages).filter((key) => factNames.includes(getPageKeyFact(key)));
  return compactValue({
    ...notice,
    cautions: [...changes.flatMap(({ cautions = [] }) => cautions), ...content.cautions],
    document: {
      url: documents[0].fileUrl || listLatestRecords(records).flatMap(listNoticeFiles)[0]?.url,
      ...pickFields(extraction.facts, factNames),
      pages: Object.assign(pickFields(extraction.pages, pageKeys), ...changes.map(({ pages }) => pages)),
    },
  });
}
