import { findRentTiers, summarizeOffers } from '@munpae/domain';
import { useMemo } from 'react';
import useApplicantGroups from './useApplicantGroups';
import useEligibilityEvaluator from './useEligibilityEvaluator';

/** Returns the result of `summarizeOffers` for the user's profile, with the OfferCriteria that it used. */
export default function useOfferSummary(notice) {
  const groups = useApplicantGroups(notice);
  const { profile, getRules } = useEligibilityEvaluator();
  return useMemo(() => {
    const criteria = {
      groups,
      hasIncome: profile?.monthlyIncomeKrw == null ? null : profile.monthlyIncomeKrw > 0,
      rentTiers: profile ? findRentTiers(profile, getRules(notice)?.ruleSet, groups) : undefined,
    };
    return { ...summarizeOffers(notice, criteria), ...criteria };
  }, [notice, groups, profile, getRules]);
}
