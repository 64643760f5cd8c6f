import { createEligibilityEvaluator, getOrCreate, memoizeByArgument } from '@munpae/domain';
import { useClockStore, useNoticeStore, useProfileStore } from './stores';

const EMPTY_PROFILE = {};

const getEvaluatorsByDate = memoizeByArgument(() => memoizeByArgument(() => new Map()));

function createEvaluator(profile, ruleSets, today) {
  const evaluator = createEligibilityEvaluator(profile ?? EMPTY_PROFILE, ruleSets, today);
  return { ...evaluator, profile, today, getStatus: (notice) => evaluator.getResult(notice).eligibilityStatus };
}

/** Returns the evaluator that every screen shares, with its `profile`, which may be null, and `today`. */
export default function useEligibilityEvaluator() {
  const profile = useProfileStore((state) => state.profile);
  const ruleSets = useNoticeStore((state) => state.ruleSets);
  const today = useClockStore((state) => state.today);
  const evaluatorsByDate = getEvaluatorsByDate(profile ?? EMPTY_PROFILE)(ruleSets);
  return getOrCreate(evaluatorsByDate, today, () => createEvaluator(profile, ruleSets, today));
}
