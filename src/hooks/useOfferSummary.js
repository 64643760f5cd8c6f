import { summarizeOffers } from '@munpae/domain';
import { useMemo } from 'react';
import { useProfileStore } from './stores';
import useApplicantGroups from './useApplicantGroups';

const selectHasIncome = ({ profile }) => (profile?.monthlyIncomeKrw == null ? null : profile.monthlyIncomeKrw > 0);

/** Returns the result of `summarizeOffers` for the user's profile, with the `groups` and `hasIncome` that it used. */
export default function useOfferSummary(notice) {
  const groups = useApplicantGroups(notice);
  const hasIncome = useProfileStore(selectHasIncome);
  return useMemo(
    () => ({ ...summarizeOffers(notice, { groups, hasIncome }), groups, hasIncome }),
    [notice, groups, hasIncome],
  );
}
