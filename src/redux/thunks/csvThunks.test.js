import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';
import {
  buildGeneratedDataset,
  DATASET_SIZES,
} from '~dev/datasets/generatedDataset';
import {
  buildClient,
  buildDocument,
  buildDocumentLine,
  buildExpense,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {selectCurrentMonthEstimate} from '~redux/selectors/homeSelectors';
import {
  selectClientSummary,
  selectYearSummary,
} from '~redux/selectors/reportSelectors';
import {TEST_NOW} from '~test/clock';
import {launchStore} from '~test/launchStore';
import {exportCsv} from './csvThunks';

const client = buildClient({id: 'client-1'});
const project = buildProject({id: 'project-1', deliveryDate: '2027-01-20'});

function launchWithRecords(collections, language) {
  return launchStore({
    collections: {client: [client], project: [project], ...collections},
    language,
  });
}

/** Exports a table and resolves to the shared file's rows, as objects keyed by column. */
async function exportRows({store, services}, tableName, period = '2027') {
  await store.dispatch(exportCsv(tableName, period));
  const {text} = services.shareSheet.state.getValue().sharedFile;
  return Papa.parse(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(TEST_NOW.getTime());
});

test('the file is named after its table and period', async () => {
  const app = await launchWithRecords();

  await exportRows(app, 'projects', '2027-01');

  expect(app.services.shareSheet.state.getValue().sharedFile).toMatchObject({
    name: 'shimebi-projects-2027-01.csv',
    mimeType: 'text/csv',
  });
});

describe('the expenses table', () => {
  test('holds the period’s live expenses, oldest first', async () => {
    const app = await launchWithRecords({
      expense: [
        buildExpense({date: '2027-01-31'}),
        buildExpense({date: '2027-02-01'}),
        buildExpense({date: '2027-01-01'}),
        buildExpense({date: '2027-01-10', deletedAt: Date.now()}),
      ],
    });

    const rows = await exportRows(app, 'expenses', '2027-01');

    expect(rows.map(row => row.date)).toEqual(['2027-01-01', '2027-01-31']);
  });

  test('shows an expense of a deleted project as unlinked', async () => {
    const app = await launchWithRecords({
      project: [{...project, deletedAt: Date.now()}],
      expense: [buildExpense({projectId: project.id})],
    });

    expect(await exportRows(app, 'expenses')).toMatchObject([{project: null}]);
  });

  test('keeps a memo and a project title from running as formulas', async () => {
    const app = await launchWithRecords({
      project: [{...project, title: '@home'}],
      expense: [buildExpense({projectId: project.id, memo: '=1+1'})],
    });

    expect(await exportRows(app, 'expenses')).toMatchObject([
      {project: "'@home", memo: "'=1+1"},
    ]);
  });

  test('names the category in the app’s language', async () => {
    const app = await launchWithRecords(
      {expense: [buildExpense({category: 'transport'})]},
      'ja',
    );

    expect(await exportRows(app, 'expenses')).toMatchObject([
      {category: '交通費'},
    ]);
  });
});

describe('the projects table', () => {
  test('¥12,345 at 10% comes to ¥13,579', async () => {
    const app = await launchWithRecords({
      project: [{...project, amountExTax: 12345}],
    });

    expect(await exportRows(app, 'projects')).toMatchObject([
      {tax: 1234, amount_due: 13579},
    ]);
  });

  test('a project that is not delivered has no revenue', async () => {
    const app = await launchWithRecords();

    expect(await exportRows(app, 'projects')).toMatchObject([
      {amount_ex_tax: 100000, revenue: 0},
    ]);
  });

  test('an undated project is in the period of its creation', async () => {
    const app = await launchWithRecords({
      project: [buildProject({createdAt: Date.now()})],
    });

    expect(await exportRows(app, 'projects', '2027-01')).toHaveLength(1);
  });
});

describe('the documents table', () => {
  function launchWithLines(...lines) {
    return launchWithRecords({
      document: [buildDocument({lines: lines.map(buildDocumentLine)})],
    });
  }

  test('¥12,345 at 10% comes to ¥13,579', async () => {
    const app = await launchWithLines({unitPrice: 12345});

    expect(await exportRows(app, 'documents')).toMatchObject([{total: 13579}]);
  });

  test('splits the subtotal and tax by rate', async () => {
    const app = await launchWithLines(
      {unitPrice: 1000},
      {unitPrice: 500, taxRate: 8},
    );

    expect(await exportRows(app, 'documents')).toMatchObject([
      {
        subtotal_10: 1000,
        tax_10: 100,
        subtotal_8: 500,
        tax_8: 40,
        subtotal_0: 0,
      },
    ]);
  });

  test('a sent document keeps the client’s name as it was sent', async () => {
    const app = await launchWithRecords({
      client: [{...client, name: 'Aoba Holdings'}],
      document: [
        buildDocument({status: 'sent'}),
        buildDocument({number: 'I-2027-002'}),
      ],
    });

    expect(await exportRows(app, 'documents')).toMatchObject([
      {status: 'Sent', client: 'Aoba Design'},
      {status: 'Draft', client: 'Aoba Holdings'},
    ]);
  });
});

describe('on five years of records', () => {
  const collections = buildGeneratedDataset({
    size: DATASET_SIZES.fiveYears,
    today: '2027-01-15',
  });

  test('Home and the report agree on the current month', async () => {
    const state = (await launchStore({collections})).store.getState();

    expect(selectYearSummary(state, '2027').monthRows[0]).toMatchObject(
      selectCurrentMonthEstimate(state),
    );
  });

  test('the expenses table adds up to the report’s expenses', async () => {
    const app = await launchStore({collections});

    const rows = await exportRows(app, 'expenses', '2026');

    const {estimate} = selectYearSummary(app.store.getState(), '2026');
    expect(sumBy(rows, 'amount')).toBe(estimate.expenseTotal);
  });

  test('the projects table adds up to the report’s tax return totals', async () => {
    const app = await launchStore({collections});

    const rows = await exportRows(app, 'projects', '2026');

    expect(
      selectClientSummary(app.store.getState(), '2026').totals,
    ).toMatchObject({
      revenue: sumBy(rows, 'revenue'),
      tax: sumBy(rows, 'tax'),
      withholding: sumBy(rows, 'withholding'),
    });
  });
});
