import { isClosed } from './status.js';
import { FOLLOW_UP_FIELDS } from './timeline.js';

const ABRIDGED_FIELDS = ['unitTypes', 'applicationMethods', 'attachments'];

export function getLastStageDate(notice) {
  let lastDate = notice.applyEnd;
  for (const field of FOLLOW_UP_FIELDS) if (notice[field] > lastDate) lastDate = notice[field];
  return lastDate;
}

export const areStagesOver = (notice, today) => isClosed(notice, today) && getLastStageDate(notice) < today;

export const isAbridgeable = (notice) => !notice.isAbridged && ABRIDGED_FIELDS.some((field) => notice[field]?.length);

/** Returns the notice without its longest lists, as syncs and the device's cache hold one whose stages are over. */
export const abridgeNotice = (notice) => ({
  ...Object.fromEntries(Object.entries(notice).filter(([field]) => !ABRIDGED_FIELDS.includes(field))),
  isAbridged: true,
});
