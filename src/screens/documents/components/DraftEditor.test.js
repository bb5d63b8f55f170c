import {fireEvent, screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {buildDocument, buildDocumentLine} from '~dev/datasets/recordBuilders';
import {selectDocuments} from '~redux/selectors/recordSelectors';
import {launchStore} from '~test/launchStore';
import {advanceTime} from '~test/renderApp';
import {
  getSharedFile,
  renderNewInvoice,
  renderProjectDocuments,
} from '~test/renderDocuments';
import {
  confirmPicker,
  fillField,
  pressButton,
  pressControl,
  setSwitch,
} from '~test/userActions';

const PROJECT_LINE = /1 × ¥100,000/;

async function saveLine({description, quantity = '1', unitPrice}) {
  await fillField('Description', description);
  await fillField('Quantity', quantity);
  await fillField('Unit price', unitPrice);
  await pressButton('Save item');
}

async function addLine(fields) {
  await pressButton('Add item');
  await saveLine(fields);
}

async function addDiscount(amountText) {
  await pressButton('Add item');
  await pressControl('radio', 'Discount');
  await fillField('Unit price', amountText);
  await pressButton('Save item');
}

function listLineRows() {
  return screen.queryAllByRole('button', {name: /×/});
}

describe('lines', () => {
  test('an invoice of two lines is totalled and shared as a PDF with the year’s first number', async () => {
    const services = await renderNewInvoice();
    await pressButton(PROJECT_LINE);
    await saveLine({description: 'Layout', quantity: '2', unitPrice: '10000'});
    await addLine({description: 'Map', unitPrice: '5000'});

    await pressButton('Export PDF');

    const {name, mimeType, text} = getSharedFile(services);
    for (const amount of ['¥25,000', '¥2,500', '¥27,500']) {
      expect(screen.getByText(amount)).toBeOnTheScreen();
      expect(text).toContain(amount);
    }
    expect(name).toBe('Invoice_I-2027-001_Aoba_Design.pdf');
    expect(mimeType).toBe('application/pdf');
  });

  test('shows a line’s amount while full-width digits are typed', async () => {
    await renderNewInvoice();
    await pressButton('Add item');

    await fillField('Quantity', '１．５');
    await fillField('Unit price', '１２，０００');

    expect(screen.getByText('¥18,000')).toBeOnTheScreen();
  });

  test('a discount needs only its amount, with no minus sign', async () => {
    await renderNewInvoice();

    await addDiscount('5000');

    expect(screen.getByText('¥104,500')).toBeOnTheScreen();
  });

  test('a discount stays a discount when it is edited', async () => {
    await renderNewInvoice();
    await addDiscount('5000');

    await pressButton(/Discount/);
    await fillField('Quantity', '2');
    await pressButton('Save item');

    expect(screen.getByText('-¥10,000')).toBeOnTheScreen();
  });

  test('a discount larger than the items blocks the export and says why', async () => {
    const services = await renderNewInvoice();
    await addDiscount('100001');

    await pressButton('Export PDF');

    expect(screen.getByText(/Discounts at 10% exceed/)).toBeOnTheScreen();
    expect(getSharedFile(services)).toBeNull();
  });

  test('the withholding switch shows the amount that will be paid', async () => {
    await renderNewInvoice();

    await setSwitch('Withholding tax', true);

    expect(screen.getByText('-¥10,210')).toBeOnTheScreen();
    expect(screen.getByText('¥99,790')).toBeOnTheScreen();
  });

  test('a new line inherits withholding', async () => {
    await renderNewInvoice();
    await setSwitch('Withholding tax', true);

    await addLine({description: 'Map', unitPrice: '100000'});

    expect(screen.getByText('-¥20,420')).toBeOnTheScreen();
  });

  test('a screen reader can move a line up', async () => {
    await renderNewInvoice();
    await addLine({description: 'Map', unitPrice: '5000'});

    fireEvent(listLineRows()[1], 'accessibilityAction', {
      nativeEvent: {actionName: 'moveUp'},
    });
    await advanceTime(0);

    expect(listLineRows()[0]).toHaveTextContent(/Map/);
  });

  test('Undo returns a deleted line to its position', async () => {
    await renderNewInvoice();
    await addLine({description: 'Map', unitPrice: '5000'});
    await pressButton(PROJECT_LINE);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(listLineRows()[0]).toHaveTextContent(PROJECT_LINE);
  });

  test('deleting the last line asks for an item', async () => {
    await renderNewInvoice();
    await pressButton(PROJECT_LINE);

    await pressButton('Delete');

    expect(screen.getByText('Add at least one item.')).toBeOnTheScreen();
  });

  test('a draft of 100 lines takes no more', async () => {
    const lines = times(100, () => buildDocumentLine());
    await renderProjectDocuments({documents: [buildDocument({lines})]});

    await pressButton(/I-2027-001/);

    expect(screen.getByText('100 items is the limit')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Add item'})).toBeNull();
  });
});

describe('number and dates', () => {
  test.each(['Export PDF', 'Mark sent'])(
    'a duplicate number, however it is typed, blocks %s',
    async action => {
      await renderNewInvoice({documents: [buildDocument({status: 'void'})]});
      await fillField('Number', 'ｉー２０２７ー００１');

      await pressButton(action);

      expect(
        screen.getByText(/already has the number I-2027-001/),
      ).toBeOnTheScreen();
    },
  );

  test('an issue date in another year offers that year’s number', async () => {
    await renderNewInvoice({
      documents: [buildDocument({number: 'I-2026-042'})],
    });
    await pressButton(/Issue date/);
    await confirmPicker('2026-12-28');

    await pressButton('Use it');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('I-2026-043');
  });

  test('a new issue date offers the due date of the client’s terms', async () => {
    await renderNewInvoice();
    await pressButton(/Issue date/);
    await confirmPicker('2027-01-31');

    await pressButton('Use');

    expect(screen.getByLabelText('Due date, 2 Mar 2027')).toBeOnTheScreen();
  });

  test('a due date before the issue date is flagged without a submit', async () => {
    await renderNewInvoice();
    await pressButton(/Due date/);

    await confirmPicker('2027-01-14');
    await advanceTime(1000);

    expect(
      screen.getByText('Choose the issue date or a later date.'),
    ).toBeOnTheScreen();
  });

  test('a corrected field loses its error without a submit', async () => {
    await renderNewInvoice();
    await fillField('Number', '');
    await advanceTime(1000);

    await fillField('Number', 'I-2027-001');
    await advanceTime(1000);

    expect(screen.queryByText('This is required.')).toBeNull();
  });
});

describe('saving', () => {
  test('leaving an untouched draft saves nothing', async () => {
    await renderNewInvoice();

    await pressButton('Back');

    expect(screen.queryByText('I-2027-001')).toBeNull();
  });

  test('leaving straight after an edit saves the draft', async () => {
    await renderNewInvoice();
    await fillField('Number', 'I-2027-050');

    await pressButton('Back');

    expect(screen.getByRole('button', {name: /I-2027-050/})).toHaveTextContent(
      /Draft/,
    );
  });

  test('an edit reaches the database while the editor is still open', async () => {
    const services = await renderNewInvoice();
    await addLine({description: 'Map', unitPrice: '5000'});
    await advanceTime(1000);

    const {store} = await launchStore({services});

    expect(selectDocuments(store.getState())).toMatchObject([{total: 115500}]);
  });

  test('leaving with input that cannot be saved asks first', async () => {
    await renderNewInvoice();
    await fillField('Number', '');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('leaving with lines that cannot be saved asks first', async () => {
    await renderNewInvoice();
    await addDiscount('100001');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('deleting a draft closes the editor, even with invalid input', async () => {
    await renderProjectDocuments({documents: [buildDocument()]});
    await pressButton(/I-2027-001/);
    await fillField('Number', '');

    await pressButton('More actions');
    await pressButton('Delete draft');

    expect(
      screen.getByRole('button', {name: 'Create invoice'}),
    ).toBeOnTheScreen();
    expect(screen.queryByText('I-2027-001')).toBeNull();
  });
});
