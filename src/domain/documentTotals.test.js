import times from 'lodash/times';
import {buildDocument, buildDocumentLine} from '~dev/datasets/recordBuilders';
import {
  calculateDocumentTotals,
  calculateLineTotal,
  getHeadlineAmount,
} from './documentTotals';

function calculateTotals(...lineFields) {
  return calculateDocumentTotals(lineFields.map(buildDocumentLine));
}

test.each([
  [1.15, 1350, 1553],
  [1.15, -1350, -1553],
  [0.333, 1000, 333],
  [0.001, -1, 0],
])('%d × ¥%d is ¥%d', (quantity, unitPrice, expectedTotal) => {
  expect(calculateLineTotal({quantity, unitPrice})).toBe(expectedTotal);
});

test('sums the lines and adds tax', () => {
  const totals = calculateTotals(
    {quantity: 2, unitPrice: 10000},
    {quantity: 1, unitPrice: 5000},
  );

  expect(totals).toMatchObject({subtotal: 25000, tax: 2500, total: 27500});
});

test('rounds tax down', () => {
  expect(calculateTotals({unitPrice: 12345}).total).toBe(13579);
});

test('rounds tax once per rate, not once per line', () => {
  expect(calculateTotals(...times(3, () => ({unitPrice: 105}))).tax).toBe(31);
});

test('lists the subtotal and tax of each used rate, highest rate first', () => {
  const {rateTotals} = calculateTotals(
    {unitPrice: 1099, taxRate: 8},
    {unitPrice: 1099, taxRate: 10},
  );

  expect(rateTotals).toEqual([
    {taxRate: 10, subtotal: 1099, tax: 109},
    {taxRate: 8, subtotal: 1099, tax: 87},
  ]);
});

test('subtracts a discount before tax', () => {
  const totals = calculateTotals({unitPrice: 10000}, {unitPrice: -1000});

  expect(totals).toMatchObject({subtotal: 9000, tax: 900});
});

test('withholds from the amount without tax', () => {
  const totals = calculateTotals({
    unitPrice: 100000,
    isWithholdingEnabled: true,
  });

  expect(totals).toMatchObject({withholding: 10210, amountDue: 99790});
});

test('withholds only from the lines that have it enabled', () => {
  const totals = calculateTotals(
    {unitPrice: 100000, isWithholdingEnabled: true},
    {unitPrice: 30000},
  );

  expect(totals.withholding).toBe(10210);
});

test('applies the higher withholding rate to the sum of the lines', () => {
  const line = {unitPrice: 750000, isWithholdingEnabled: true};

  expect(calculateTotals(line, line).withholding).toBe(204200);
});

test.each([
  ['quote', 110000],
  ['invoice', 99790],
])('the headline amount of a withheld %s is ¥%d', (type, expectedAmount) => {
  const lines = [buildDocumentLine({isWithholdingEnabled: true})];

  expect(getHeadlineAmount(buildDocument({type, lines}))).toBe(expectedAmount);
});
