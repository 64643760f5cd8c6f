// The part of the model-based test's oracle that tracks the user's choices through edits, merges and splits.
import { isDeepStrictEqual } from 'node:util';
import { createChoice, listKinds } from './reminderModelChanges.js';
import { DUPLICATE_ID, RENTAL_ID, SALE_ID } from './reminderModelNotices.js';

const EMPTY_CHOICE = { windowId: null, offsets: [], isApplied: false, isFollowUpMuted: false };

const pickFields = (choice) =>
  choice && Object.fromEntries(Object.keys(EMPTY_CHOICE).map((field) => [field, choice[field]]));

const combineFields = (first, second) => ({
  windowId: first.windowId ?? second.windowId,
  offsets: [7, 3, 1].filter((offset) => [...first.offsets, ...second.offsets].includes(offset)),
  isApplied: first.isApplied || second.isApplied,
  isFollowUpMuted: (first.isApplied ? first : second).isFollowUpMuted,
});

/** Returns the combined `fields` of the defined `choices`, and the `source` whose deadline the user already follows. */
function combineChoices(...choices) {
  const parts = choices.filter(Boolean);
  if (parts.length === 0) return {};
  const fields = pickFields(parts.reduce(combineFields));
  const followed = parts.filter((part) => isDeepStrictEqual(listKinds(part), listKinds(fields)));
  return { fields, source: followed.find(({ windowId }) => windowId === fields.windowId) ?? followed[0] };
}

/** Returns the operations that update `model.choices`. `isMergeSynced()` says whether the device has the merge. */
export function createChoiceOperations(model, isMergeSynced) {
  // By notice id: `{ choice, isUndoable, wasMerged }`.
  const removals = new Map();
  // `parts` holds the separate choices on the rental and the duplicate, by notice id. `isEdited` says that the
  // server's record of them, which it restores in a split, differs from the device's.
  let merge = null;

  const isPart = (noticeId) => merge !== null && noticeId !== SALE_ID && !isMergeSynced();
  const getDisplayedChoice = (noticeId) => (isPart(noticeId) ? merge.parts[noticeId] : model.choices.get(noticeId));
  const storeChoice = (noticeId, previous, fields) =>
    fields ? model.choices.set(noticeId, { ...previous, ...fields }) : model.choices.delete(noticeId);

  function combineParts() {
    const { fields, source } = combineChoices(merge.parts[RENTAL_ID], merge.parts[DUPLICATE_ID]);
    const wasAnnounced = model.lastChanges.get(RENTAL_ID) !== merge.lastChange;
    if (!wasAnnounced) {
      // What was announced for the rental before the merge says nothing about the duplicate.
      merge.lastChange = merge.earlierChanges.get(source === merge.parts[RENTAL_ID] ? RENTAL_ID : DUPLICATE_ID);
      model.lastChanges.set(RENTAL_ID, merge.lastChange);
    }
    const announced = wasAnnounced && fields && createChoice(model.choices.get(RENTAL_ID), fields, null);
    storeChoice(RENTAL_ID, announced?.seenNotice ? announced : source, fields);
    return { fields, source };
  }

  function saveDisplayedChoice(noticeId, choice) {
    if (merge && noticeId !== SALE_ID) merge.isEdited = true;
    if (!isPart(noticeId)) return storeChoice(noticeId, null, choice);
    merge.parts[noticeId] = choice;
    combineParts();
  }

  /** Restores a bookmark that was removed before the device had the merge. */
  function restorePart(noticeId, choice) {
    const merged = model.choices.get(RENTAL_ID);
    const { fields, source } = combineChoices(...(noticeId === RENTAL_ID ? [choice, merged] : [merged, choice]));
    if (noticeId === DUPLICATE_ID) merge.parts[RENTAL_ID] = merged;
    merge.parts[noticeId] = choice;
    const isFollowed = noticeId === RENTAL_ID && merged && listKinds(merged).length > 0;
    saveDisplayedChoice(RENTAL_ID, isFollowed ? createChoice(merged, fields, null) : { ...source, ...fields });
  }

  return {
    /** Returns the fields that an edit starts from. Bookmarking a notice again restores its removed choices. */
    getChoice: (noticeId) => pickFields(getDisplayedChoice(noticeId) ?? removals.get(noticeId)?.choice ?? EMPTY_CHOICE),

    /** Returns the fields of the bookmark that the device must show for `noticeId`, or undefined. */
    getBookmark: (noticeId) => pickFields(getDisplayedChoice(noticeId)),

    hasRemoval: (noticeId) => removals.has(noticeId),

    /** Records the user's edit, which was made with `displayedNotice` on screen. */
    updateChoice(displayedNotice, patch) {
      const { id } = displayedNotice;
      const [displayed, removal] = [getDisplayedChoice(id), removals.get(id)];
      const previous = displayed ?? (removal?.isUndoable ? removal.choice : undefined);
      const choice = createChoice(previous, { ...model.getChoice(id), ...patch }, displayedNotice);
      if (!displayed) removals.delete(id);
      saveDisplayedChoice(id, choice);
    },

    setProfile(profile) {
      const choice = model.choices.get(SALE_ID) ?? removals.get(SALE_ID)?.choice;
      const changesWindow = choice?.windowId === null && (profile === 'SINGLE') !== (model.profile === 'SINGLE');
      // A push since the last sync stated the dates of the previous window only.
      if (changesWindow && model.wasCacheStale) choice.seenNotice = null;
      model.profile = profile;
    },

    removeChoice(noticeId) {
      const choice = getDisplayedChoice(noticeId);
      if (!choice) return;
      removals.set(noticeId, { choice, isUndoable: true, wasMerged: isMergeSynced() });
      saveDisplayedChoice(noticeId, undefined);
    },

    undoRemovals() {
      const entries = [...removals]
        .filter(([, { isUndoable }]) => isUndoable)
        .sort(([first], [second]) => (first === DUPLICATE_ID) - (second === DUPLICATE_ID));
      for (const [noticeId, { choice, wasMerged }] of entries) {
        removals.delete(noticeId);
        if (noticeId !== SALE_ID && isMergeSynced() && !wasMerged) restorePart(noticeId, choice);
        else saveDisplayedChoice(noticeId, choice);
      }
    },

    commitRemovals: () => removals.forEach((removal) => (removal.isUndoable = false)),

    clearRemovals() {
      removals.clear();
      if (merge && isMergeSynced() && !model.choices.has(RENTAL_ID)) merge.parts = {};
    },

    /** Combines the choices on the duplicate with those on the rental. */
    mergeChoices() {
      const [own, moved] = [RENTAL_ID, DUPLICATE_ID].map((id) => model.choices.get(id));
      merge = {
        parts: { [RENTAL_ID]: own, [DUPLICATE_ID]: moved },
        earlierChanges: new Map(model.lastChanges),
        lastChange: model.lastChanges.get(RENTAL_ID),
      };
      model.choices.delete(DUPLICATE_ID);
      const { fields, source } = combineParts();
      // The server has reminders only: neither "I applied" nor the window of a bookmark without chips.
      const hasConflict =
        Boolean(own && moved) &&
        (own.isApplied !== moved.isApplied ||
          (own.isApplied ? own.isFollowUpMuted !== moved.isFollowUpMuted : source.windowId !== fields.windowId));
      merge.isEdited = hasConflict || model.hasUnsentRentalEdit;
      model.hasUnsentChoice ||= merge.isEdited;
    },

    /** Gives the duplicate its choices back. The rental gets its own back, unless the user has edited them since. */
    splitChoices() {
      const { [RENTAL_ID]: own, [DUPLICATE_ID]: moved } = merge.parts;
      const merged = model.choices.get(RENTAL_ID);
      const isUnchanged = isDeepStrictEqual(pickFields(merged), combineChoices(own, moved).fields);
      const wasMergeSeen = isMergeSynced() || model.lastChanges.get(RENTAL_ID) !== merge.lastChange;
      for (const [noticeId, choice] of [
        [RENTAL_ID, isUnchanged ? own : merged],
        [DUPLICATE_ID, moved],
      ]) {
        const isContinued = wasMergeSeen || choice === combineChoices(own, moved).source;
        const previous = wasMergeSeen || (isContinued && choice === own) ? merged : { ...choice, seenNotice: null };
        storeChoice(noticeId, null, choice && createChoice(previous, pickFields(choice), null));
      }
      model.hasUnsentChoice ||= merge.isEdited;
      merge = null;
    },
  };
}
