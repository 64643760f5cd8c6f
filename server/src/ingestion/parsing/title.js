import { parseText, truncateText } from './text.js';

const MAX_TITLE_LENGTH = 200;
const BRACKETED_TEXT_PATTERN = /[[(【<〈（［★]([^[\]()【】<>〈〉（）［］★]*)[\])】>〉）］★]/g;
const LEADING_MARKER_PATTERN = /^ *((?:정정|수정|변경|취소)(?: ?공고|(?=[\])])))[ _:\])-]+/;
// `수정` is also a district and `계약 취소` a kind of supply, so a bare word must follow the end of a title.
const TRAILING_MARKER_PATTERN =
  /(?:(?<=모집|공고|[\])])[ _-]*|(?<![ _-])[ _-]+(?=\S\S ?공고))((?:(?:접수|신청)? ?(?:기간|일정) ?)?(?:재?정정|수정|변경|연장|단축|취소|철회)(?: ?(?:공고|안내|알림))?)(?= *(?:\([^()]*\))? *$)/;

const REVISED_SUBJECT =
  '(모집|공고문?|접수|신청|청약|공급|당첨자|발표|마감|일정|기간|일자?|호수|물량|내용|일부|오기|오타|및|정정)*';
// A marker is the whole bracketed text, apart from a date or an ordinal: `(조합원 취소분)` is part of a title.
const MARKER_PATTERNS = {
  CANCELLATION: /^(모집|공고)*(취소|철회)(공고|안내|알림)?$/,
  CORRECTION: new RegExp(`^${REVISED_SUBJECT}(재?정정|수정|변경|연장|연기|단축)(공고|게시|안내|알림)?$`),
  EARLY_CLOSURE: /^(접수)?조기(접수)?마감$/,
};

function findMarker(text) {
  const words = text.replace(/\d+ ?(?:[차년월]|일(?![정자부]))?|[\s.,:/'‘’·_-]/g, '');
  return Object.keys(MARKER_PATTERNS).find((marker) => MARKER_PATTERNS[marker].test(words));
}

/** Returns `{ rawTitle, title, revisionKind, isClosedEarly }`, where `title` has no revision markers. */
export function parseTitle(value) {
  const rawTitle = parseText(value);
  const markers = new Set();
  function removeMarker(match, text) {
    const marker = findMarker(text);
    if (!marker) return match;
    markers.add(marker);
    return ' ';
  }
  const title = parseText(
    rawTitle
      ?.replace(BRACKETED_TEXT_PATTERN, removeMarker)
      .replace(LEADING_MARKER_PATTERN, removeMarker)
      .replace(TRAILING_MARKER_PATTERN, removeMarker),
  );
  const revisedKind = markers.has('CANCELLATION') ? 'CANCELLATION' : 'CORRECTION';
  return {
    rawTitle,
    title: title && truncateText(title, MAX_TITLE_LENGTH),
    revisionKind: markers.size > 0 ? revisedKind : 'ORIGINAL',
    isClosedEarly: markers.has('EARLY_CLOSURE'),
  };
}
