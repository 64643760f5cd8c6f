import { isClosed } from './status.js';
import { FOLLOW_UP_FIELDS } from './timeline.js';

export function getLastStageDate(notice) {
  let lastDate = notice.applyEnd;
  for (const field of FOLLOW_UP_FIELDS) if (notice[field] > lastDate) lastDate = notice[field];
  return lastDate;
}

export const areStagesOver = (notice, today) => isClosed(notice, today) && getLastStageDate(notice) < today;

export const isAbridgeable = ({ unitTypes, applicationMethods, attachments }) =>
  Boolean(unitTypes?.length || applicationMethods?.length || attachments?.length);

/** Returns the notice without its longest lists, which matter little once it has closed. */
export const abridgeNotice = ({ unitTypes, applicationMethods, attachments, ...notice }) =>
  Object.assign(notice, { isAbridged: true });
