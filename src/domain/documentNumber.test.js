import {buildDocument} from '~dev/datasets/recordBuilders';
import {
  getNextDocumentNumber,
  hasDuplicateNumber,
  hasMismatchedYear,
  normalizeDocumentNumber,
} from './documentNumber';
import {buildPurgeBatch} from './tombstones';

function buildInvoices(...numbers) {
  return numbers.map(number => buildDocument({number}));
}

function getNextInvoiceNumber(documents) {
  return getNextDocumentNumber(documents, 'invoice', '2027-01-15');
}

describe('getNextDocumentNumber', () => {
  test('continues after the highest sequence and leaves gaps', () => {
    const documents = buildInvoices('I-2027-007', 'I-2027-002');

    expect(getNextInvoiceNumber(documents)).toBe('I-2027-008');
  });

  test('starts again in the year of the issue date', () => {
    expect(getNextInvoiceNumber(buildInvoices('I-2026-042'))).toBe(
      'I-2027-001',
    );
  });

  test('numbers quotes apart from invoices', () => {
    const documents = buildInvoices('I-2027-005');

    expect(getNextDocumentNumber(documents, 'quote', '2027-01-15')).toBe(
      'Q-2027-001',
    );
  });

  test('counts a void document', () => {
    const documents = [buildDocument({number: 'I-2027-001', status: 'void'})];

    expect(getNextInvoiceNumber(documents)).toBe('I-2027-002');
  });

  test('counts a document that was deleted and purged', () => {
    const deletedInvoice = buildDocument({number: 'I-2027-003', deletedAt: 1});
    const purgeBatch = buildPurgeBatch(
      {document: [deletedInvoice]},
      Date.UTC(2027, 0),
    );
    const documents = [
      ...buildInvoices('I-2027-001', 'I-2027-002'),
      ...purgeBatch.document,
    ];

    expect(getNextInvoiceNumber(documents)).toBe('I-2027-004');
  });

  test('compares sequences as numbers beyond three digits', () => {
    const documents = buildInvoices('I-2027-999', 'I-2027-1000');

    expect(getNextInvoiceNumber(documents)).toBe('I-2027-1001');
  });

  test('ignores numbers in another format', () => {
    const documents = buildInvoices('I-2027-001', 'I-2027-9B', '20270115');

    expect(getNextInvoiceNumber(documents)).toBe('I-2027-002');
  });
});

describe('normalizeDocumentNumber', () => {
  test.each(['ｉ－２０２７－００１', 'Iー2027ー001', ' i − 2027 – 001　'])(
    'reads "%s" as I-2027-001',
    text => {
      expect(normalizeDocumentNumber(text)).toBe('I-2027-001');
    },
  );

  test('keeps a long vowel inside a word', () => {
    expect(normalizeDocumentNumber('ページ-01')).toBe('ページ-01');
  });
});

test.each([
  ['I-2026-043', true],
  ['I-2027-001', false],
  ['AOBA-2026-1', false],
])('hasMismatchedYear of %s issued in 2027 is %s', (number, expected) => {
  expect(hasMismatchedYear({number, issueDate: '2027-01-05'})).toBe(expected);
});

describe('hasDuplicateNumber', () => {
  test.each([
    ['draft', 'draft', true],
    ['draft', 'sent', true],
    ['draft', 'void', true],
    ['sent', 'paid', true],
    ['sent', 'draft', false],
    ['sent', 'void', false],
    ['void', 'sent', false],
  ])(
    'of a %s document beside a %s one is %s',
    (status, otherStatus, expected) => {
      const document = buildDocument({status});
      const documents = [document, buildDocument({status: otherStatus})];

      expect(hasDuplicateNumber(documents, document)).toBe(expected);
    },
  );

  test('does not compare a document with its stored version', () => {
    const document = buildDocument();

    expect(hasDuplicateNumber([{...document}], document)).toBe(false);
  });

  test('lets a quote and an invoice share a number', () => {
    const quote = buildDocument({type: 'quote', number: '100'});

    expect(hasDuplicateNumber([quote], buildDocument({number: '100'}))).toBe(
      false,
    );
  });
});
