import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildClient,
  buildDocument,
  buildProject,
  buildTask,
} from '~dev/datasets/recordBuilders';
import {advanceTime, renderApp} from '~test/renderApp';
import {confirmPicker, openTab, pressButton} from '~test/userActions';

const closingTerms = {
  closingDay: 31,
  monthOffset: 1,
  paymentDay: 31,
  businessDayConvention: 'unadjusted',
};
const LATE_PROJECT = {
  status: 'in_progress',
  deliveryDate: '2026-12-28',
  paymentDueDate: '2027-01-31',
};

async function openProject(projectFields, collections) {
  const services = await renderApp({
    collections: {
      client: [buildClient({id: 'client-1', closingTerms})],
      project: [buildProject({id: 'project-1', ...projectFields})],
      ...collections,
    },
  });
  await openTab('Projects');
  await pressButton(/Brand site/);
  return services;
}

function getStepper() {
  return screen.getByLabelText(/^Step \d of 6/);
}

test('Undo reverts a status change', async () => {
  await openProject();
  await pressButton('Start work');

  await pressButton('Undo');

  expect(getStepper()).toHaveAccessibleName('Step 1 of 6: Ordered');
});

test('the status goes back by one step', async () => {
  await openProject({status: 'invoiced'});

  await pressButton('Back to Delivered');

  expect(getStepper()).toHaveAccessibleName('Step 3 of 6: Delivered');
});

test('a double tap advances one step', async () => {
  await openProject();

  fireEvent.press(screen.getByRole('button', {name: 'Start work'}));
  await advanceTime(100);
  await pressButton('Mark as delivered');

  expect(getStepper()).toHaveAccessibleName('Step 2 of 6: In progress');
});

test('a delivery in another month moves the delivery and payment dates if the user agrees', async () => {
  await openProject(LATE_PROJECT);

  await pressButton('Mark as delivered');
  await pressButton('Today, 15 Jan');
  await pressButton('Use 28 Feb');

  expect(screen.getByRole('button', {name: /^Delivery/})).toHaveTextContent(
    /15 Jan/,
  );
  expect(screen.getByRole('button', {name: /^Payment/})).toHaveTextContent(
    /28 Feb/,
  );
});

test('a delivery as planned keeps the planned date', async () => {
  await openProject(LATE_PROJECT);

  await pressButton('Mark as delivered');
  await pressButton('As planned, 28 Dec 2026');

  expect(screen.getByRole('button', {name: /^Delivery/})).toHaveTextContent(
    /28 Dec 2026/,
  );
});

test("Android's back button cancels the delivery question and the status change", async () => {
  const {device} = await openProject(LATE_PROJECT);
  await pressButton('Mark as delivered');

  await act(async () => device.pressBackButton());

  expect(getStepper()).toHaveAccessibleName('Step 2 of 6: In progress');
});

test('a status date can be corrected', async () => {
  await openProject({
    status: 'delivered',
    deliveryDate: '2027-01-10',
    deliveredAt: '2027-01-15',
  });

  await pressButton(/Delivered on/);
  await confirmPicker('2027-01-12');

  expect(screen.getByText('3 days ago')).toBeOnTheScreen();
});

test("Duplicate opens next month's copy", async () => {
  await openProject({status: 'paid', deliveryDate: '2027-01-31'});

  await pressButton('More actions');
  await pressButton(/Duplicate for next month/);

  expect(screen.getByRole('button', {name: /^Delivery/})).toHaveTextContent(
    /28 Feb/,
  );
});

test('the delete confirmation counts tasks and documents', async () => {
  await openProject(
    {},
    {task: [buildTask(), buildTask()], document: [buildDocument()]},
  );

  await pressButton('More actions');
  await pressButton('Delete project');

  expect(screen.getByText(/2 tasks and 1 document\./)).toBeOnTheScreen();
});

test('a deleted project returns to the list with Undo', async () => {
  await openProject();
  await pressButton('More actions');
  await pressButton('Delete project');
  await pressButton('Delete');
  expect(screen.getByText('No active projects')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByRole('button', {name: /Brand site/})).toBeOnTheScreen();
});

test('a project with a sent invoice cannot be deleted', async () => {
  await openProject(
    {status: 'invoiced'},
    {document: [buildDocument({status: 'sent'})]},
  );

  await pressButton('More actions');
  await pressButton('Delete project');

  expect(screen.getByText('Void the invoice first')).toBeOnTheScreen();
});

test('a late payment is marked beside its date', async () => {
  await openProject({status: 'invoiced', paymentDueDate: '2027-01-10'});

  expect(screen.getByRole('button', {name: /^Payment/})).toHaveTextContent(
    /10 Jan5 days late/,
  );
});

test("a completed project offers next month's copy in one tap", async () => {
  await openProject({status: 'paid'});
  await pressButton('Complete project');

  await pressButton('Duplicate for next month');

  expect(getStepper()).toHaveAccessibleName('Step 1 of 6: Ordered');
});
