import {
  buildClient,
  buildDocument,
  buildDocumentLine,
  buildExpense,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {indexById} from './records';
import {findLatestReportYear, summarizeClients, summarizeYear} from './reports';

const clientsById = indexById([
  buildClient({id: 'client-1', name: 'Aoba Design'}),
  buildClient({id: 'client-2', name: 'Kumo Media'}),
]);

function buildDeliveredProject(fields) {
  return buildProject({
    status: 'delivered',
    deliveryDate: '2026-06-10',
    ...fields,
  });
}

describe('summarizeYear', () => {
  test('the first and last day belong to the year, and their neighbours do not', () => {
    const expenses = [
      '2025-12-31',
      '2026-01-01',
      '2026-12-31',
      '2027-01-01',
    ].map(date => buildExpense({date, amount: 1000}));

    expect(summarizeYear([], expenses, '2026').estimate.expenseTotal).toBe(
      2000,
    );
  });

  test('a month with more expenses than revenue is a loss', () => {
    const {monthRows} = summarizeYear(
      [buildDeliveredProject()],
      [buildExpense({date: '2026-06-30', amount: 130000})],
      '2026',
    );

    expect(monthRows[5]).toEqual({
      month: '2026-06',
      revenue: 100000,
      expenseTotal: 130000,
      profit: -30000,
    });
  });

  test('sums the categories in use, largest first', () => {
    const expenses = [
      buildExpense({category: 'supplies', amount: 3000}),
      buildExpense({category: 'software', amount: 2000}),
      buildExpense({category: 'software', amount: 2000}),
    ];

    expect(summarizeYear([], expenses, '2027').categoryRows).toEqual([
      {category: 'software', amount: 4000},
      {category: 'supplies', amount: 3000},
    ]);
  });
});

describe('summarizeClients', () => {
  function summarizeProjects(projects, invoicesByProjectId = new Map()) {
    return summarizeClients(projects, clientsById, invoicesByProjectId, '2026');
  }

  test('gives a client’s revenue, tax, withholding and unpaid amount', () => {
    const project = buildDeliveredProject({isWithholdingEnabled: true});

    expect(summarizeProjects([project]).clientRows).toEqual([
      {
        id: 'client-1',
        name: 'Aoba Design',
        revenue: 100000,
        tax: 10000,
        withholding: 10210,
        unpaidAmount: 99790,
      },
    ]);
  });

  test('orders clients by revenue', () => {
    const {clientRows} = summarizeProjects([
      buildDeliveredProject({amountExTax: 1000}),
      buildDeliveredProject({amountExTax: 2000, clientId: 'client-2'}),
    ]);

    expect(clientRows.map(row => row.name)).toEqual([
      'Kumo Media',
      'Aoba Design',
    ]);
  });

  test('withholding is calculated per project, not on the year’s sum', () => {
    const fields = {amountExTax: 750000, isWithholdingEnabled: true};

    const {totals} = summarizeProjects([
      buildDeliveredProject(fields),
      buildDeliveredProject(fields),
    ]);

    expect(totals.withholding).toBe(2 * 76575);
  });

  test('an issued invoice decides the tax and withholding, and the project the revenue', () => {
    const project = buildDeliveredProject({status: 'invoiced'});
    const invoice = buildDocument({
      status: 'sent',
      lines: [
        buildDocumentLine({
          unitPrice: 50000,
          taxRate: 8,
          isWithholdingEnabled: true,
        }),
      ],
    });

    const {totals} = summarizeProjects(
      [project],
      new Map([[project.id, invoice]]),
    );

    expect(totals).toEqual({
      revenue: 100000,
      tax: 4000,
      withholding: 5105,
      unpaidAmount: 48895,
    });
  });

  test.each([
    ['paid on 31 December', {status: 'paid', paidAt: '2026-12-31'}, 0],
    ['paid on 1 January', {status: 'paid', paidAt: '2027-01-01'}, 110000],
    ['delivered the year before', {deliveryDate: '2025-12-20'}, 110000],
    ['delivered the year after', {deliveryDate: '2027-01-01'}, 0],
    ['not yet delivered', {status: 'in_progress'}, 0],
  ])(
    'the unpaid amount at year end of a project %s',
    (title, fields, expectedAmount) => {
      const {totals} = summarizeProjects([buildDeliveredProject(fields)]);

      expect(totals.unpaidAmount).toBe(expectedAmount);
    },
  );

  test('lists a client who only owes for an earlier year', () => {
    const project = buildDeliveredProject({deliveryDate: '2025-12-20'});

    expect(summarizeProjects([project]).clientRows).toMatchObject([
      {revenue: 0, unpaidAmount: 110000},
    ]);
  });
});

describe('findLatestReportYear', () => {
  test('ignores work that is not delivered', () => {
    const projects = [
      buildProject({deliveryDate: '2027-02-01'}),
      buildDeliveredProject(),
    ];

    expect(
      findLatestReportYear(projects, [buildExpense({date: '2025-03-01'})]),
    ).toBe('2026');
  });

  test('is null without revenue or expenses', () => {
    expect(findLatestReportYear([buildProject()], [])).toBeNull();
  });
});
