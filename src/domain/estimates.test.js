import {
  buildDocument,
  buildDocumentLine,
  buildExpense,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {calculateAmountDue, calculateEstimate} from './estimates';

test.each([
  [
    'delivered in the month',
    {status: 'delivered', deliveryDate: '2027-01-31'},
    100000,
  ],
  [
    'completed in the month',
    {status: 'completed', deliveryDate: '2027-01-01'},
    100000,
  ],
  ['not yet delivered', {status: 'in_progress', deliveryDate: '2027-01-10'}, 0],
  [
    'with only an invoice date',
    {status: 'invoiced', invoiceDate: '2027-01-10'},
    100000,
  ],
  [
    'delivered the month before its invoice',
    {status: 'invoiced', deliveryDate: '2026-12-28', invoiceDate: '2027-01-05'},
    0,
  ],
])(
  'January revenue of a project %s',
  (description, fields, expectedRevenue) => {
    expect(
      calculateEstimate([buildProject(fields)], [], '2027-01').revenue,
    ).toBe(expectedRevenue);
  },
);

test('profit subtracts only the expenses of the month, and can be negative', () => {
  const expenses = [
    buildExpense({date: '2027-01-31', amount: 8000}),
    buildExpense({date: '2027-02-01'}),
  ];

  expect(calculateEstimate([], expenses, '2027-01').profit).toBe(-8000);
});

test('withholding does not change revenue', () => {
  const project = buildProject({
    status: 'paid',
    deliveryDate: '2027-01-10',
    isWithholdingEnabled: true,
  });

  expect(calculateEstimate([project], [], '2027-01').revenue).toBe(100000);
});

test('¥100,000 at 10% with withholding pays ¥99,790', () => {
  expect(calculateAmountDue(buildProject({isWithholdingEnabled: true}))).toBe(
    99790,
  );
});

test('an issued invoice decides the amount due', () => {
  const invoice = buildDocument({
    status: 'sent',
    lines: [buildDocumentLine({unitPrice: 120000})],
  });

  expect(calculateAmountDue(buildProject(), invoice)).toBe(132000);
});
