import {
  buildClient,
  buildProject,
  buildTask,
} from '~dev/datasets/recordBuilders';
import {launchStore} from '~test/launchStore';
import {selectOpenAgendaItems, selectReceivables} from './homeSelectors';

async function createState(collections) {
  const {store} = await launchStore({
    collections: {client: [buildClient({id: 'client-1'})], ...collections},
  });
  return store.getState();
}

async function listOpenItems(projectFields, tasks = []) {
  const state = await createState({
    project: [buildProject({id: 'project-1', ...projectFields})],
    task: tasks,
  });
  return selectOpenAgendaItems(state).map(({kind, date}) => [kind, date]);
}

test('open items are in date order, with undated ones last', async () => {
  const items = await listOpenItems(
    {invoiceDate: '2027-01-25', paymentDueDate: '2027-02-24'},
    [buildTask({dueDate: '2027-02-01'})],
  );

  expect(items).toEqual([
    ['invoice', '2027-01-25'],
    ['task', '2027-02-01'],
    ['payment', '2027-02-24'],
    ['delivery', null],
  ]);
});

test('a delivered project without an invoice date is due for invoicing from deliveredAt', async () => {
  const items = await listOpenItems({
    status: 'delivered',
    deliveredAt: '2027-01-12',
  });

  expect(items).toEqual([
    ['invoice', '2027-01-12'],
    ['payment', null],
  ]);
});

test('a paid project with finished tasks has no open item', async () => {
  expect(
    await listOpenItems({status: 'paid'}, [buildTask({done: true})]),
  ).toEqual([]);
});

test('an unfinished task of a completed project is not open', async () => {
  expect(await listOpenItems({status: 'completed'}, [buildTask()])).toEqual([]);
});

test.each([
  ['delivered', 11000],
  ['invoiced', 22000],
])('receivables at status %s total ¥%d', async (status, expectedTotal) => {
  const state = await createState({
    project: [
      buildProject({status: 'delivered', amountExTax: 10000}),
      buildProject({status: 'invoiced', amountExTax: 20000}),
      buildProject({status: 'paid', amountExTax: 40000}),
    ],
  });

  expect(selectReceivables(state, status).total).toBe(expectedTotal);
});
