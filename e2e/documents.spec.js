import {dragRow} from './support/dragRow';
import {printPdf} from './support/printPdf';
import {expect, test} from './support/test';

async function startInvoiceForNewProject(phone) {
  await phone.launchApp({plan: 'pro'});
  await phone.pressButton('Add project');
  await phone.fillField('Title', 'Shop flyer');
  await phone.pressButton('Client, Add client');
  await phone.fillField('Name', 'Kissa Hinata');
  await phone.pressButton('Save client');
  await phone.fillField('Amount excl. tax', '25000');
  await phone.pressButton('Save project');
  await phone.pressButton(/Shop flyer/);
  await phone.pressButton('Create invoice');
}

async function saveLine(phone, {description, quantity, unitPrice}) {
  await phone.fillField('Description', description);
  await phone.fillField('Unit price', unitPrice);
  await phone.fillField('Quantity', quantity);
  await phone.pressButton('Save item');
}

test('a first invoice of two lines reaches the share sheet as a PDF', async ({
  phone,
  context,
}) => {
  await startInvoiceForNewProject(phone);
  await phone.pressButton(/Shop flyer/);
  await saveLine(phone, {
    description: 'Layout',
    quantity: '2',
    unitPrice: '10000',
  });
  await phone.pressButton('Add item');
  await saveLine(phone, {description: 'Map', quantity: '1', unitPrice: '5000'});
  await expect(phone.getText('¥27,500')).toBeVisible();

  await phone.pressButton('Export PDF');
  await phone.pressButton('Enter details');
  await phone.fillField('Business name', 'Studio Sora');
  await phone.pressButton('Save profile');

  const shareSheet = phone.getControl('dialog', 'Share sheet');
  await expect(shareSheet).toContainText('Invoice_I-2027-001_Kissa_Hinata.pdf');
  await expect(
    shareSheet.frameLocator('iframe').getByText('Studio Sora'),
  ).toBeVisible();
  const {sharedFile} = await phone.readFake('shareSheet');
  const pages = await printPdf(
    await context.newPage(),
    sharedFile.text,
    'first-invoice',
  );
  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('I-2027-001');
  expect(pages[0]).toContain('Subtotal¥25,000Tax(10%)¥2,500Total¥27,500');
});

test('a dragged line keeps its position after a relaunch', async ({
  phone,
  page,
}) => {
  await startInvoiceForNewProject(phone);
  await phone.pressButton('Add item');
  await saveLine(phone, {description: 'Map', quantity: '1', unitPrice: '5000'});

  await dragRow(page, 'line-drag-handle', 1, 0);
  await expect(phone.getControl('button', /×/)).toHaveText([/Map/, /Shop/]);
  await phone.pressButton('Back');
  await phone.relaunchApp();
  await phone.pressButton(/Shop flyer/);
  await phone.pressButton(/I-2027-001/);

  await expect(phone.getControl('button', /×/)).toHaveText([/Map/, /Shop/]);
});
