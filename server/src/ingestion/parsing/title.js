import { parseText, truncateText } from './text.js';

const MAX_TITLE_LENGTH = 200;
const BRACKETED_TEXT_PATTERN = /[[(【<〈（［★]([^[\]()【】<>〈〉（）［］★]*)[\])】>〉）］★]/g;

// A marker is the whole bracketed text, apart from a date or an ordinal: `(조합원 취소분)` is part of a title.
const MARKER_PATTERNS = {
  CANCELLATION: /^(모집|공고)*취소(공고)?$/,
  CORRECTION: /^(공고|재)?정정(공고)?$/,
  EARLY_CLOSURE: /^(접수)?조기(접수)?마감$/,
};

function findMarker(bracketedText) {
  const words = bracketedText.replace(/\d+ ?[차년월일]?|[\s.,:/'‘’-]/g, '');
  return Object.keys(MARKER_PATTERNS).find((marker) => MARKER_PATTERNS[marker].test(words));
}

/** Returns `{ rawTitle, title, revisionKind, isClosedEarly }`, where `title` has no revision markers. */
export function parseTitle(value) {
  const rawTitle = parseText(value);
  const markers = new Set();
  const unmarkedTitle = rawTitle?.replace(BRACKETED_TEXT_PATTERN, (match, bracketedText) => {
    const marker = findMarker(bracketedText);
    if (!marker) return match;
    markers.add(marker);
    return ' ';
  });
  const title = parseText(unmarkedTitle);
  const revisedKind = markers.has('CANCELLATION') ? 'CANCELLATION' : 'CORRECTION';
  return {
    rawTitle,
    title: title && truncateText(title, MAX_TITLE_LENGTH),
    revisionKind: markers.size > 0 ? revisedKind : 'ORIGINAL',
    isClosedEarly: markers.has('EARLY_CLOSURE'),
  };
}
