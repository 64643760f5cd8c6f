import { isValidDate, PROFILE_QUESTIONS } from '@munpae/domain';
import * as v from 'valibot';
import { PROFILE_FILTERS } from './filterStore.js';
import { createPersistedStore } from './persistence.js';

const ANSWER_SCHEMAS = {
  FLAGS: v.boolean(),
  DISTRICT: v.string(),
  DATE: v.custom(isValidDate),
  DATE_LIST: v.array(v.custom(isValidDate)),
  COUNT: v.pipe(v.number(), v.integer(), v.minValue(1)),
  AMOUNT: v.pipe(v.number(), v.integer(), v.minValue(0)),
};

const profileEntries = PROFILE_QUESTIONS.flatMap(({ field, type, options, flags = [field] }) => {
  const answerSchema = type === 'CHOICE' ? v.union(options.map((option) => v.literal(option))) : ANSWER_SCHEMAS[type];
  return flags.map((key) => [key, v.optional(answerSchema)]);
});

const schema = v.object({ profile: v.nullable(v.object(Object.fromEntries(profileEntries))) });

/** Holds the answers behind "Can I apply?". No request carries them. */
export const createProfileStore = ({ services, stores }) =>
  createPersistedStore({ services, name: 'profile', schema, defaults: { profile: null } }, (set, _get, { flush }) => ({
    /** Resolves to whether the profile reached device storage. */
    saveProfile(profile) {
      set({ profile });
      return flush();
    },
    /** Resolves to whether the profile left device storage. */
    deleteProfile() {
      set({ profile: null });
      stores.filters.getState().updateFilters(Object.fromEntries(PROFILE_FILTERS.map((name) => [name, false])));
      return flush();
    },
  }));
