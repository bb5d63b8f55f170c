import {screen} from '@testing-library/react-native';
import {buildDocument} from '~dev/datasets/recordBuilders';
import {getSharedFile, renderProjectDocuments} from '~test/renderDocuments';
import {fillField, pressButton} from '~test/userActions';

async function renderDocument(fields, options) {
  const document = buildDocument(fields);
  const services = await renderProjectDocuments({
    documents: [document],
    status: 'invoiced',
    ...options,
  });
  await pressButton(new RegExp(document.number));
  return services;
}

async function pressMenuAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

async function expectProjectStatus(name) {
  await pressButton('Back');
  expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
}

test('shows the recipient that the document was sent to', async () => {
  const recipient = {
    name: 'Former Name',
    honorific: '御中',
    contactName: '',
    address: '',
  };

  await renderDocument({status: 'sent', recipient});

  expect(screen.getByText('Former Name')).toBeOnTheScreen();
});

test('says how late an unpaid invoice is', async () => {
  await renderDocument({status: 'sent', dueDate: '2027-01-12'});

  expect(screen.getByText('The payment is 3 days late.')).toBeOnTheScreen();
});

test('Mark unpaid returns the project to invoiced', async () => {
  await renderDocument({status: 'paid'}, {status: 'paid'});

  await pressButton('Mark unpaid');

  await expectProjectStatus('Invoiced');
});

test('Void and reissue opens a copy with the next number', async () => {
  await renderDocument({status: 'sent'});
  await pressMenuAction(/Void and reissue/);

  await pressButton('Void and reissue');

  expect(screen.getByLabelText('Number')).toHaveDisplayValue('I-2027-002');
});

test('a void document is reissued without a question', async () => {
  await renderDocument({status: 'void'});

  await pressButton('Reissue');

  expect(screen.getByLabelText('Number')).toHaveDisplayValue('I-2027-002');
});

test('a sent quote becomes an invoice in one action', async () => {
  await renderDocument({type: 'quote', status: 'sent', number: 'Q-2027-004'});

  await pressButton('Make invoice');

  expect(screen.getByLabelText('Number')).toHaveDisplayValue('I-2027-001');
});

test('a draft quote becomes an invoice with its unsaved edits', async () => {
  await renderDocument({type: 'quote', number: 'Q-2027-004'});
  await fillField('Subject', 'January work');

  await pressMenuAction(/Make invoice/);

  expect(screen.getByRole('heading', {name: 'Invoice'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('January work');
});

describe('after Pro has lapsed', () => {
  const plan = 'lapsed';

  test('an invoice can be marked paid, with its project', async () => {
    await renderDocument({status: 'sent'}, {plan});

    await pressButton('Mark paid');

    await expectProjectStatus('Paid');
  });

  test('an invoice can be voided, which returns its project to delivered', async () => {
    await renderDocument({status: 'sent'}, {plan});
    await pressMenuAction(/Void document/);

    await pressButton('Void document');

    await expectProjectStatus('Delivered');
  });

  test('a draft is visible but not editable', async () => {
    await renderDocument({status: 'draft'}, {plan});

    expect(screen.getByText('Design')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Add item'})).toBeNull();
  });

  test('Export PDF opens the Paywall', async () => {
    const services = await renderDocument({status: 'sent'}, {plan});

    await pressButton('Export PDF');

    expect(
      screen.getByRole('button', {name: 'Restore purchases'}),
    ).toBeOnTheScreen();
    expect(getSharedFile(services)).toBeNull();
  });
});
