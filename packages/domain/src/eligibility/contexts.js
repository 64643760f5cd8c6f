import { getOrCreate, memoizeByArgument } from '../cache.js';
import { getAmountFactsKey } from './amountChecks.js';
import { addImpliedAnswers, deriveDatedFacts } from './applicant.js';
import { getLocationKey, getProximity } from './residenceCheck.js';

const createMap = () => new Map();

/**
 * Returns `getContext(date, ruleSet, location)` for a profile. It returns one Context for each distinct input of the
 * rules, with the caches `results` and `scores`, so notices that differ in nothing that a rule reads share their work.
 */
export function createContextGetter(profile) {
  const answers = addImpliedAnswers(profile);
  const applicantsByDate = new Map();
  const applicantsByFacts = new Map();
  const getCaches = memoizeByArgument(() => ({
    proximitiesByLocation: new Map(),
    proximitiesByValue: new Map(),
    amountResultsByFacts: new Map(),
    contextsByApplicant: new Map(),
  }));

  function createApplicant(date) {
    const facts = deriveDatedFacts(answers, date);
    return getOrCreate(applicantsByFacts, JSON.stringify(facts), () => ({ ...answers, ...facts }));
  }

  return (date, ruleSet, location) => {
    const caches = getCaches(ruleSet);
    const applicant = getOrCreate(applicantsByDate, date, createApplicant);
    const proximity = getOrCreate(caches.proximitiesByLocation, getLocationKey(answers, location), () => {
      const value = getProximity(answers, location, ruleSet);
      return getOrCreate(caches.proximitiesByValue, JSON.stringify(value), () => value);
    });
    return getOrCreate(getOrCreate(caches.contextsByApplicant, applicant, createMap), proximity, () => ({
      applicant,
      ruleSet,
      proximity,
      amountResults: getOrCreate(caches.amountResultsByFacts, getAmountFactsKey(applicant, ruleSet), createMap),
      results: new Map(),
      scores: new Map(),
    }));
  };
}
