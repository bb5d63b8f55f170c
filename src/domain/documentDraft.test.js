import {
  buildClient,
  buildDocument,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {buildDraft, copyForReissue, copyQuoteToInvoice} from './documentDraft';

const today = '2027-01-15';
const MONTH_END_TERMS = {
  closingDay: 31,
  monthOffset: 1,
  paymentDay: 31,
  businessDayConvention: 'unadjusted',
};

function buildDraftFor(type, projectFields, clientFields) {
  return buildDraft({
    type,
    project: buildProject(projectFields),
    client: buildClient(clientFields),
    documents: [],
    language: 'ja',
    lineId: 'line-1',
    today,
  });
}

describe('buildDraft', () => {
  test('fills one line from the project', () => {
    const draft = buildDraftFor('invoice', {
      title: 'Recipe cards',
      amountExTax: 80000,
      taxRate: 8,
      isWithholdingEnabled: true,
    });

    expect(draft.lines).toEqual([
      {
        id: 'line-1',
        description: 'Recipe cards',
        quantity: 1,
        unitPrice: 80000,
        taxRate: 8,
        isWithholdingEnabled: true,
      },
    ]);
  });

  test('takes an invoice’s dates from the project', () => {
    const draft = buildDraftFor('invoice', {
      deliveryDate: '2027-01-12',
      paymentDueDate: '2027-02-26',
    });

    expect(draft).toMatchObject({
      issueDate: today,
      transactionDate: '2027-01-12',
      dueDate: '2027-02-26',
    });
  });

  test('uses the client’s terms if the project has no payment date', () => {
    const draft = buildDraftFor(
      'invoice',
      {deliveryDate: '2026-12-20'},
      {closingTerms: MONTH_END_TERMS},
    );

    expect(draft.dueDate).toBe('2027-01-31');
  });

  test('counts the terms from today if the planned payment date has passed', () => {
    const draft = buildDraftFor(
      'invoice',
      {deliveryDate: '2026-10-20', paymentDueDate: '2026-11-30'},
      {closingTerms: MONTH_END_TERMS},
    );

    expect(draft.dueDate).toBe('2027-02-28');
  });

  test('makes a quote valid for 30 days', () => {
    expect(buildDraftFor('quote').dueDate).toBe('2027-02-14');
  });
});

test('a quote becomes a draft invoice with its content and an invoice’s number and dates', () => {
  const quote = buildDocument({
    type: 'quote',
    status: 'sent',
    number: 'Q-2026-009',
    notes: 'Two revisions',
  });

  const invoice = copyQuoteToInvoice({
    quote,
    project: buildProject({paymentDueDate: '2027-02-26'}),
    client: buildClient(),
    documents: [quote],
    today,
  });

  expect(invoice).toMatchObject({
    type: 'invoice',
    status: 'draft',
    number: 'I-2027-001',
    issueDate: today,
    dueDate: '2027-02-26',
    lines: quote.lines,
    notes: 'Two revisions',
  });
});

test('a reissued copy differs only in its number and in being an unfrozen draft', () => {
  const invoice = buildDocument({status: 'sent', dueDate: '2027-02-26'});

  expect(copyForReissue(invoice, [invoice])).toEqual({
    ...invoice,
    number: 'I-2027-002',
    status: 'draft',
    issuer: null,
    recipient: null,
  });
});
