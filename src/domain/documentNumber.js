const NUMBER_PREFIXES = {quote: 'Q', invoice: 'I'};
const STANDARD_NUMBER_PATTERN = /^[QI]-(\d{4})-(\d{1,15})$/;
const MIN_SEQUENCE_LENGTH = 3;
// A Japanese keyboard types "ー" for a hyphen. Before a non-digit, it is the long vowel of a word.
const DASH_BEFORE_DIGIT = /\s*[\p{Pd}−ー]\s*(?=\d)/gu;

/** Returns typed `text` without differences of width, case or dash, so that equal numbers compare equal. */
export function normalizeDocumentNumber(text) {
  return text
    .normalize('NFKC')
    .replace(DASH_BEFORE_DIGIT, '-')
    .trim()
    .toUpperCase();
}

/**
 * Returns the number after the highest one of `type` in the year of `issueDate`.
 * `documents` must include deleted and purged documents, so that their numbers are not assigned again.
 */
export function getNextDocumentNumber(documents, type, issueDate) {
  const prefix = `${NUMBER_PREFIXES[type]}-${issueDate.slice(0, 4)}-`;
  const highestSequence = documents
    .filter(({number}) => number?.startsWith(prefix))
    .map(({number}) => Number(STANDARD_NUMBER_PATTERN.exec(number)?.[2] ?? 0))
    .reduce((highest, sequence) => Math.max(highest, sequence), 0);
  return (
    prefix + String(highestSequence + 1).padStart(MIN_SEQUENCE_LENGTH, '0')
  );
}

/** Returns whether `number` has the standard format and a year other than that of `issueDate`. */
export function hasMismatchedYear({number, issueDate}) {
  const year = STANDARD_NUMBER_PATTERN.exec(number)?.[1];
  return year !== undefined && !issueDate.startsWith(year);
}

function isSentOrPaid({status}) {
  return status === 'sent' || status === 'paid';
}

/**
 * Returns whether `document` shares its number with another of `liveDocuments`. A draft conflicts with
 * any of them. A frozen number cannot be edited, so it conflicts only while both documents are sent or paid.
 */
export function hasDuplicateNumber(liveDocuments, document) {
  return liveDocuments.some(
    other =>
      other.number === document.number &&
      other.type === document.type &&
      other.id !== document.id &&
      (document.status === 'draft' ||
        (isSentOrPaid(document) && isSentOrPaid(other))),
  );
}
