const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns a 32-bit FNV-1a digest, which tells installs apart without revealing the credential. */
export function hashInstallId(installId) {
  let hash = FNV_OFFSET_BASIS;
  for (const character of installId.toLowerCase()) hash = Math.imul(hash ^ character.charCodeAt(0), FNV_PRIME);
  return (hash >>> 0).toString(16).padStart(8, '0');
}

export const getReminderId = ({ installId, noticeId, offsetDays }) =>
  `${hashInstallId(installId)}-${offsetDays}-${noticeId}`;

/** Returns `{ noticeId, offsetDays }`, or null if `reminderId` is malformed or derives from another install. */
export function parseReminderId(reminderId, installId) {
  const [, installHash, offsetDays, noticeId] = /^([0-9a-f]{8})-(\d)-(.+)$/.exec(reminderId) ?? [];
  return installHash === hashInstallId(installId) ? { noticeId, offsetDays: Number(offsetDays) } : null;
}

/** Identifies one delivery on one device. Both channels use it, so that the system can collapse a duplicate. */
export const getReminderNotificationId = ({ noticeId, offsetDays, deadlineDate }) =>
  `reminder:${noticeId}:${offsetDays}:${deadlineDate}`;
