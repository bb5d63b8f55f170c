import {fireEvent, screen} from '@testing-library/react-native';
import {buildDocument} from '~dev/datasets/recordBuilders';
import {advanceTime} from '~test/renderApp';
import {
  getSharedFile,
  renderNewInvoice,
  renderProjectDocuments,
} from '~test/renderDocuments';
import {fillField, pressButton, pressControl} from '~test/userActions';

test('prints in the document’s language, not the interface’s', async () => {
  const services = await renderNewInvoice();
  await pressControl('radio', 'Japanese');

  await pressButton('Export PDF');

  expect(getSharedFile(services).text).toContain('ご請求金額');
});

test('prints the note', async () => {
  const services = await renderNewInvoice();
  await pressButton(/Add a note/);
  await fillField('Note', 'Transfer fees are yours.');
  await pressButton('Save');

  await pressButton('Export PDF');

  expect(getSharedFile(services).text).toContain('Transfer fees are yours.');
});

test('asks for a missing profile, then exports the draft as it was left', async () => {
  const services = await renderNewInvoice({hasProfile: false});
  await fillField('Subject', 'January work');
  await pressButton('Export PDF');

  await pressButton('Enter details');
  await fillField('Business name', 'Studio Umi');
  await pressButton('Save profile');

  expect(getSharedFile(services).text).toMatch(/Studio Umi.*January work/s);
});

test('exports nothing if the profile form is closed unsaved', async () => {
  const services = await renderNewInvoice({hasProfile: false});
  await pressButton('Export PDF');
  await pressButton('Enter details');

  await pressButton('Close');

  expect(getSharedFile(services)).toBeNull();
  expect(screen.getByRole('button', {name: 'Export PDF'})).toBeEnabled();
});

test('Retry exports after a failure', async () => {
  const services = await renderNewInvoice();
  services.pdfRenderer.state.update({isFailing: true});
  await pressButton('Export PDF');
  services.pdfRenderer.state.update({isFailing: false});

  await pressButton('Retry');

  expect(getSharedFile(services).mimeType).toBe('application/pdf');
});

test('a double tap exports once', async () => {
  const services = await renderNewInvoice();
  const renderPdf = jest.spyOn(services.pdfRenderer, 'renderPdf');
  const button = screen.getByRole('button', {name: 'Export PDF'});

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(300);

  expect(renderPdf).toHaveBeenCalledTimes(1);
});

test('a sent invoice whose number another phone also issued is not exported', async () => {
  const services = await renderProjectDocuments({
    documents: [
      buildDocument({status: 'sent'}),
      buildDocument({status: 'paid'}),
    ],
  });
  await pressButton('Sent');

  await pressButton('Export PDF');

  expect(screen.getByText('This number is used twice')).toBeOnTheScreen();
  expect(getSharedFile(services)).toBeNull();
});
