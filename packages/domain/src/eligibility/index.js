export * from './evaluation.js';
export * from './limits.js';
export { findNoticeRules } from './noticeRules.js';
export * from './profileForm.js';
export * from './profileQuestions.js';
export * from './windowSuggestion.js';
