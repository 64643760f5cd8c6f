export * from './meta.js';
export * from './notice.js';
export * from './noticeCard.js';
export * from './noticeDocument.js';
export * from './noticeSchedule.js';
export * from './reminder.js';
export * from './tolerance.js';
export * from './values.js';
