import useEligibilityEvaluator from './useEligibilityEvaluator';

/** Returns a stable `getEligibilityStatus(notice)`, or null without a profile. */
export default function useEligibilityStatus() {
  const { profile, getStatus } = useEligibilityEvaluator();
  return profile && getStatus;
}
