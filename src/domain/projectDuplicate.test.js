import {
  buildClient,
  buildProject,
  buildTask,
} from '~dev/datasets/recordBuilders';
import {copyProjectToNextMonth, copyTaskToNextMonth} from './projectDuplicate';
import {applyStatus} from './projectStatus';

const client = buildClient({paymentTermDays: 30});
const project = applyStatus(
  buildProject({
    deliveryDate: '2027-02-15',
    invoiceDate: '2027-02-28',
    paymentDueDate: '2027-03-10',
  }),
  'completed',
  '2027-03-10',
);

test('the copy is ordered and has no status dates', () => {
  expect(copyProjectToNextMonth(project, client)).toMatchObject({
    status: 'ordered',
    deliveredAt: null,
    invoicedAt: null,
    paidAt: null,
    completedAt: null,
  });
});

test('planned dates move a month, and a month end stays a month end', () => {
  expect(copyProjectToNextMonth(project, client)).toMatchObject({
    deliveryDate: '2027-03-15',
    invoiceDate: '2027-03-31',
  });
});

test("the payment date comes from the client's terms", () => {
  expect(copyProjectToNextMonth(project, client).paymentDueDate).toBe(
    '2027-04-30',
  );
});

test('the payment date moves a month if the terms give none', () => {
  expect(
    copyProjectToNextMonth({...project, invoiceDate: null}, client)
      .paymentDueDate,
  ).toBe('2027-04-10');
});

test('a copied task is open and due a month later', () => {
  const task = buildTask({done: true, dueDate: '2027-02-10'});

  expect(copyTaskToNextMonth(task, 'copy')).toMatchObject({
    projectId: 'copy',
    done: false,
    dueDate: '2027-03-10',
  });
});
