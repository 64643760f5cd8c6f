import { APPLICATION_KIND } from './kinds.js';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const REMINDER_ID_PATTERN = /^([0-9a-f]{8})-(?:([A-Z_]+)-)?(\d)-(.+)$/;

/** Returns a 32-bit FNV-1a digest, which tells installs apart without revealing the credential. */
export function hashInstallId(installId) {
  let hash = FNV_OFFSET_BASIS;
  for (const character of installId.toLowerCase()) hash = Math.imul(hash ^ character.charCodeAt(0), FNV_PRIME);
  return (hash >>> 0).toString(16).padStart(8, '0');
}

// Installed apps derive the ids of application reminders without a kind.
const listKindParts = (kind = APPLICATION_KIND) => (kind === APPLICATION_KIND ? [] : [kind]);

export const getReminderId = ({ installId, noticeId, kind, offsetDays }) =>
  [hashInstallId(installId), ...listKindParts(kind), offsetDays, noticeId].join('-');

/** Returns `{ noticeId, kind, offsetDays }`, or null if `reminderId` is malformed or derives from another install. */
export function parseReminderId(reminderId, installId) {
  const [, installHash, kind = APPLICATION_KIND, offsetDays, noticeId] = REMINDER_ID_PATTERN.exec(reminderId) ?? [];
  return installHash === hashInstallId(installId) ? { noticeId, kind, offsetDays: Number(offsetDays) } : null;
}

/** Identifies a reminder within one install. */
export const getReminderKey = ({ noticeId, kind, offsetDays }) =>
  [...listKindParts(kind), offsetDays, noticeId].join(':');

/** Identifies one delivery on one device. Both channels use it, so that the system can collapse a duplicate. */
export const getReminderNotificationId = ({ noticeId, kind, offsetDays, deadlineDate }) =>
  ['reminder', noticeId, ...listKindParts(kind), offsetDays, deadlineDate].join(':');

/** Returns the alias of the source record whose content the notice shows. */
export const getDisplayedAlias = ({ source, sourceId }) => `${source}:${sourceId}`;
