import { findRentTiers, getEligibleAreaBound, summarizeOffers } from '@munpae/domain';
import { useMemo } from 'react';
import useApplicantGroups from './useApplicantGroups';
import useEligibilityEvaluator from './useEligibilityEvaluator';

/** Returns the result of `summarizeOffers` for the user's profile, with the OfferCriteria that it used. */
export default function useOfferSummary(notice, sites) {
  const groups = useApplicantGroups(notice);
  const { profile, getResult, getRules } = useEligibilityEvaluator();
  return useMemo(() => {
    const criteria = {
      groups,
      sites,
      hasIncome: profile?.monthlyIncomeKrw == null ? null : profile.monthlyIncomeKrw > 0,
      rentTiers: profile ? findRentTiers(profile, getRules(notice)?.ruleSet, groups) : undefined,
      areaOverM2: profile ? getEligibleAreaBound(getResult(notice)) : 0,
    };
    return { ...summarizeOffers(notice, criteria), ...criteria };
  }, [notice, sites, groups, profile, getResult, getRules]);
}
