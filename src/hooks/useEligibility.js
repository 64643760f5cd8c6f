import useEligibilityEvaluator from './useEligibilityEvaluator';

/** Returns the EligibilityResult of the saved profile on a notice, or null without a profile. */
export default function useEligibility(notice) {
  const { profile, getResult } = useEligibilityEvaluator();
  return profile && getResult(notice);
}
