import times from 'lodash/times';
import {buildDocument, buildDocumentLine} from '~dev/datasets/recordBuilders';
import {documentFormSchema, documentSchema, lineFormSchema} from './document';

function parseTypedLine(fields) {
  return lineFormSchema.safeParse(
    buildDocumentLine({
      quantity: '1',
      unitPrice: '1000',
      isDiscount: false,
      ...fields,
    }),
  );
}

function getFirstFailure({error}) {
  const [{path, params}] = error.issues;
  return `${path.join('.')}: ${params.reason}`;
}

describe('lineFormSchema', () => {
  test('reads full-width digits', () => {
    const {data} = parseTypedLine({
      quantity: '１．５',
      unitPrice: '１２，０００',
    });

    expect(data).toMatchObject({quantity: 1.5, unitPrice: 12000});
  });

  test.each([
    {unitPrice: '500', isDiscount: true},
    {unitPrice: '-500', isDiscount: true},
    {unitPrice: 'ー５００円', isDiscount: false},
  ])('reads %j as a discount of ¥500', fields => {
    expect(parseTypedLine(fields).data.unitPrice).toBe(-500);
  });

  test.each([
    [{quantity: '0'}, 'quantity: documents.errors.quantityRange'],
    [{quantity: '10000000'}, 'quantity: documents.errors.quantityRange'],
    [{quantity: '1.2345'}, 'quantity: documents.errors.quantityDecimals'],
    [{quantity: '一式'}, 'quantity: validation.notANumber'],
    [{unitPrice: '10.5'}, 'unitPrice: validation.wholeYen'],
    [{description: '　'}, 'description: validation.required'],
    [
      {quantity: '2', unitPrice: '500000000'},
      'unitPrice: documents.errors.lineTooLarge',
    ],
  ])('rejects %j with %s', (fields, expectedFailure) => {
    expect(getFirstFailure(parseTypedLine(fields))).toBe(expectedFailure);
  });
});

describe('documentFormSchema', () => {
  test.each([
    ['noLines', []],
    ['negativeSubtotal', [{unitPrice: 9000}, {unitPrice: -100, taxRate: 8}]],
    ['totalTooLarge', [{unitPrice: 909090910}]],
    [
      'negativeAmountDue',
      [{unitPrice: 100000, isWithholdingEnabled: true}, {unitPrice: -99000}],
    ],
  ])('rejects lines with %s', (reason, lineFields) => {
    const result = documentFormSchema.safeParse(
      buildDocument({lines: lineFields.map(buildDocumentLine)}),
    );

    expect(getFirstFailure(result)).toBe(`lines: documents.errors.${reason}`);
  });

  test('accepts a total of exactly ¥999,999,999', () => {
    const lines = [buildDocumentLine({unitPrice: 909090909})];

    expect(documentFormSchema.safeParse(buildDocument({lines})).success).toBe(
      true,
    );
  });

  test('rejects a due date before the issue date', () => {
    const result = documentFormSchema.safeParse(
      buildDocument({issueDate: '2027-01-10', dueDate: '2027-01-09'}),
    );

    expect(getFirstFailure(result)).toBe(
      'dueDate: documents.errors.dueBeforeIssue',
    );
  });
});

test('a stored document has at most 100 lines', () => {
  const lines = times(101, () => buildDocumentLine());

  expect(documentSchema.safeParse(buildDocument({lines})).success).toBe(false);
});
