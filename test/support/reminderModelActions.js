// The random input of the model-based test. An action is `[handlerName, ...parameters]`.
import fc from 'fast-check';
import {
  DUPLICATE_ID,
  IN_PERSON_ID,
  LATER_GENERAL_ID,
  NOTICE_IDS,
  RENTAL_ID,
  SALE_ID,
} from './reminderModelNotices.js';

const REMINDER_TIMES = ['09:00', '21:00'];

/** By network state: the `getFault` of `startDevice`. */
export const FAULTS = {
  ONLINE: () => null,
  OFFLINE: () => 'OFFLINE',
  UNAVAILABLE_WRITES: (method) => (method === 'GET' ? null : 503),
  UNAVAILABLE_REMINDERS: (_method, path) => (path === '/reminders' ? 503 : null),
  LOST_RESPONSE: (method) => (method === 'GET' ? null : 'LOST_RESPONSE'),
};

const noticeIdArbitrary = fc.constantFrom(...NOTICE_IDS);
const mergingIdArbitrary = fc.constantFrom(RENTAL_ID, DUPLICATE_ID);
const offsetArbitrary = fc.constantFrom(1, 3, 7);
const saleWindowArbitrary = fc.constantFrom('special', 'general', LATER_GENERAL_ID, 'FINAL');
const rentalWindowArbitrary = fc.constantFrom(IN_PERSON_ID, 'FINAL');
const networkArbitrary = fc.constantFrom('ONLINE', 'ONLINE', ...Object.keys(FAULTS));
const dayCountArbitrary = fc.constantFrom(1, -1, 2, -2, 4);
const createAction = (weight, name, ...parameters) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...parameters),
});
const actionArbitrary = fc.oneof(
  createAction(8, 'toggleReminder', noticeIdArbitrary, offsetArbitrary),
  createAction(1, 'chooseWindow', fc.constant(SALE_ID), saleWindowArbitrary),
  createAction(1, 'chooseWindow', mergingIdArbitrary, rentalWindowArbitrary),
  createAction(3, 'setProfile', fc.constantFrom('SINGLE', 'SINGLE', 'COUPLE', null)),
  createAction(1, 'removeBookmark', noticeIdArbitrary),
  createAction(2, 'undoRemovals'),
  createAction(2, 'toggleChoice', noticeIdArbitrary, fc.constantFrom('isApplied', 'isApplied', 'isFollowUpMuted')),
  createAction(3, 'setReminderTime', fc.constantFrom(...REMINDER_TIMES)),
  createAction(2, 'setMasterSwitch', fc.constantFrom(true, true, false)),
  createAction(7, 'setNetwork', networkArbitrary),
  createAction(4, 'setToken', fc.constantFrom('NEW', 'NEW', 'NONE', 'INVALID')),
  createAction(5, 'moveDate', noticeIdArbitrary, fc.constant('applyEnd'), dayCountArbitrary),
  createAction(3, 'moveDate', noticeIdArbitrary, fc.constantFrom('documentEnd', 'contractEnd'), dayCountArbitrary),
  createAction(2, 'toggleFlag', noticeIdArbitrary, fc.constantFrom('withdrawn', 'isPostponed')),
  createAction(3, 'toggleFlag', fc.constant(SALE_ID), fc.constantFrom('isGeneralSplit', 'isSpecialAbsent')),
  createAction(2, 'toggleMerge'),
  createAction(5, 'sync'),
  createAction(3, 'restart'),
  createAction(12, 'advanceTime', fc.integer({ min: 1, max: 3 })),
);

const mergeEditArbitrary = fc.oneof(
  createAction(2, 'toggleReminder', mergingIdArbitrary, offsetArbitrary),
  createAction(2, 'chooseWindow', mergingIdArbitrary, rentalWindowArbitrary),
  createAction(1, 'toggleChoice', mergingIdArbitrary, fc.constant('isApplied')),
  createAction(3, 'removeBookmark', mergingIdArbitrary),
  createAction(2, 'undoRemovals'),
  createAction(2, 'setNetwork', networkArbitrary),
  createAction(2, 'moveDate', mergingIdArbitrary, fc.constant('applyEnd'), dayCountArbitrary),
  createAction(1, 'advanceTime', fc.constant(2)),
);
const mergeEditsArbitrary = fc.array(mergeEditArbitrary, { maxLength: 4 });

// Independent actions seldom put an edit of these two notices next to their merge.
const editedMergeArbitrary = fc
  .tuple(networkArbitrary, mergeEditsArbitrary, mergeEditsArbitrary)
  .map(([network, before, after]) => [
    ['setNetwork', network],
    ...before,
    ['toggleMerge'],
    ...after,
    ['setNetwork', 'ONLINE'],
    ['sync'],
  ]);

const stepArbitrary = fc.oneof(
  { weight: 50, arbitrary: actionArbitrary.map((action) => [action]) },
  { weight: 1, arbitrary: editedMergeArbitrary },
);

export const actionsArbitrary = fc.array(stepArbitrary, { maxLength: 90, size: 'max' }).map((steps) => steps.flat());

/** Every kind of edit between a merge and the next sync. A short random run can miss one. */
export const MERGE_EDIT_ACTIONS = [
  ['moveDate', DUPLICATE_ID, 'applyEnd', 2],
  ['setNetwork', 'OFFLINE'],
  ['toggleMerge'],
  ['toggleChoice', RENTAL_ID, 'isApplied'],
  ['removeBookmark', DUPLICATE_ID],
  ['undoRemovals'],
  ['chooseWindow', DUPLICATE_ID, IN_PERSON_ID],
  ['toggleReminder', DUPLICATE_ID, 3],
  ['removeBookmark', RENTAL_ID],
];
