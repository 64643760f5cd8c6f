/** The refusal of a file or of its download. docs/documents.md lists each `code`. */
export class DocumentError extends Error {
  name = 'DocumentError';

  constructor(code, message) {
    super(message);
    this.code = code;
  }
}
