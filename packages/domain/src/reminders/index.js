export * from './changes.js';
export * from './ids.js';
export * from './kinds.js';
export * from './notifications.js';
export * from './plan.js';
