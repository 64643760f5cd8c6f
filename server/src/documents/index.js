export { applyDocument } from './applying/applyDocument.js';
export { removeDocumentFacts } from './applying/removeDocumentFacts.js';
export { loadDocuments } from './documentStore.js';
