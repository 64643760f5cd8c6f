import { evaluateEligibility } from '@munpae/domain';
import { useNoticeStore, useProfileStore } from './stores';

// Every list and badge shares one function for a profile, so each notice is evaluated once.
const gettersByProfile = new WeakMap();

function createStatusGetter(profile, ruleSets) {
  const statuses = new WeakMap();
  return (notice) => {
    if (!statuses.has(notice)) statuses.set(notice, evaluateEligibility(notice, profile, ruleSets).eligibilityStatus);
    return statuses.get(notice);
  };
}

function getStatusGetter(profile, ruleSets) {
  if (gettersByProfile.get(profile)?.ruleSets !== ruleSets) {
    gettersByProfile.set(profile, { ruleSets, getStatus: createStatusGetter(profile, ruleSets) });
  }
  return gettersByProfile.get(profile).getStatus;
}

/** Returns a stable `getEligibilityStatus(notice)`, or null without a profile. */
export default function useEligibilityStatus() {
  const profile = useProfileStore((state) => state.profile);
  const ruleSets = useNoticeStore((state) => state.ruleSets);
  return profile && getStatusGetter(profile, ruleSets);
}
