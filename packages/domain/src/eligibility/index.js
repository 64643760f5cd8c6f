export * from './amountInput.js';
export * from './dateInput.js';
export * from './evaluation.js';
export * from './limits.js';
export * from './noticeRules.js';
export * from './profileForm.js';
export * from './profileQuestions.js';
export * from './windowSuggestion.js';
