// Usage: node scripts/measure-eligibility.mjs <API origin>
// Prints the results of three reference applicants on the rentals that a running API lists.
import { randomUUID } from 'node:crypto';
import { createEligibilityEvaluator } from '@munpae/domain';
import { formatTable } from '../server/src/operations/formatTable.js';
import { REFERENCE_PROFILES } from '../test/support/profiles.js';

const STATUSES = ['LIKELY_ELIGIBLE', 'LIKELY_INELIGIBLE', 'NEEDS_REVIEW'];

const [origin] = process.argv.slice(2);
if (!URL.canParse(origin)) {
  console.error('Usage: node scripts/measure-eligibility.mjs <API origin>');
  process.exit(2);
}
const headers = { 'x-install-id': randomUUID() };

async function fetchJson(path) {
  const response = await fetch(new URL(path, origin), { headers });
  if (!response.ok) throw new Error(`GET ${path} returned HTTP ${response.status}`);
  return response.json();
}

const rentals = [];
for (let page = 1; page !== null;) {
  const { notices, nextPage } = await fetchJson(`/notices?page=${page}`);
  for (const notice of notices.filter(({ tenure, mergedIntoId }) => tenure === 'RENTAL' && !mergedIntoId)) {
    // The list omits the unit types of a finished notice, which tell whom a 행복주택 recruits.
    rentals.push(notice.housingType === 'HAPPY' ? await fetchJson(`/notices/${notice.id}`) : notice);
  }
  page = nextPage;
}

const { ruleSets } = await fetchJson('/eligibility-rules');
const rows = Object.entries(REFERENCE_PROFILES).map(([name, profile]) => {
  const results = rentals.map(createEligibilityEvaluator(profile, ruleSets).getResult);
  const counts = STATUSES.map(
    (status) => results.filter(({ eligibilityStatus }) => eligibilityStatus === status).length,
  );
  return [name, ...counts.map(String), `${((100 * (counts[0] + counts[1])) / rentals.length).toFixed(1)}%`];
});
console.log(formatTable([[`${rentals.length} rentals`, ...STATUSES, 'Firm'], ...rows]));
