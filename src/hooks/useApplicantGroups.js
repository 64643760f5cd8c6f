import { listApplicantGroups } from '@munpae/domain';
import useEligibility from './useEligibility';

const NO_GROUPS = [];

/** Returns a stable list of the user's applicant groups on a notice, best first. It is empty without a profile. */
export default function useApplicantGroups(notice) {
  const result = useEligibility(notice);
  return result ? listApplicantGroups(result) : NO_GROUPS;
}
