export { applyDocument } from './applying/applyDocument.js';
export { loadDocuments } from './documentStore.js';
