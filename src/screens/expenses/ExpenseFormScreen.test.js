import {fireEvent, screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {
  buildClient,
  buildExpense,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {advanceTime, renderApp} from '~test/renderApp';
import {
  confirmPicker,
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '~test/userActions';

const taxiExpense = buildExpense({amount: 3400, memo: 'Taxi'});

async function renderExpenses({plan, ...collections} = {}) {
  await renderApp({
    plan,
    collections: {client: [buildClient({id: 'client-1'})], ...collections},
  });
  await openTab('Expenses');
}

async function enterExpense(amountText) {
  await pressButton('New expense');
  await fillField('Amount', amountText);
  await fillField('Memo', 'Ink');
}

async function setDate(date) {
  await pressButton(/^Date,/);
  await confirmPicker(date);
}

function getButton(name) {
  return screen.getByRole('button', {name});
}

describe('a new expense', () => {
  test('opens on the amount, with today filled in', async () => {
    await renderExpenses();

    await pressButton('New expense');

    expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', true);
    expect(getButton('Date, 15 Jan 2027')).toBeOnTheScreen();
  });

  test('starts in the category of the last expense', async () => {
    await renderExpenses({expense: [buildExpense({category: 'software'})]});

    await pressButton('New expense');

    expect(screen.getByRole('radio', {name: 'Software'})).toBeChecked();
  });

  test('is listed with its category, project and amount', async () => {
    await renderExpenses({project: [buildProject({title: 'Brand site'})]});

    await enterExpense('１，２８０円');
    await pressControl('radio', 'Other');
    await pressButton('Project, No project');
    await pressControl('radio', /Brand site/);
    await pressButton('Save expense');

    expect(getButton(/Ink/)).toHaveTextContent(/Other · Brand site¥1,280/);
  });

  test('lowers the estimated profit on Home', async () => {
    await renderExpenses({
      project: [
        buildProject({
          status: 'delivered',
          amountExTax: 50000,
          deliveryDate: '2027-01-12',
          deliveredAt: '2027-01-12',
        }),
      ],
    });

    await enterExpense('8000');
    await pressButton('Save expense');
    await openTab('Home');

    expect(screen.getByText('¥50,000')).toBeOnTheScreen();
    expect(screen.getByText('¥42,000')).toBeOnTheScreen();
    expect(screen.getByText(/Not tax advice/)).toBeOnTheScreen();
  });

  test('is saved once after a double tap', async () => {
    await renderExpenses();
    await enterExpense('500');

    const saveButton = getButton('Save expense');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(500);

    expect(screen.getByText('1 expense')).toBeOnTheScreen();
  });

  test.each([
    ['', 'This is required.'],
    ['0', 'Enter ¥1 or more.'],
    ['ー５００', 'Enter ¥1 or more.'],
    ['12.5', 'Enter whole yen, with no decimals.'],
    ['about 500', 'Enter digits only, such as 12000.'],
    ['1,000,000,000', 'Enter ¥999,999,999 or less.'],
  ])('rejects the amount "%s" with the cause', async (amountText, message) => {
    await renderExpenses();

    await enterExpense(amountText);
    await pressButton('Save expense');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('an existing expense', () => {
  beforeEach(async () => {
    await renderExpenses({expense: [taxiExpense]});
    await pressButton(/Taxi/);
  });

  test('shows its edit in the list', async () => {
    await fillField('Amount', '4100');
    await pressButton('Save expense');

    expect(getButton(/Taxi/)).toHaveTextContent(/¥4,100/);
  });

  test('is deleted without a question about unsaved input', async () => {
    await fillField('Amount', '4100');
    await pressButton('Delete expense');

    expect(screen.getByText('No expenses in January 2027')).toBeOnTheScreen();
  });

  test('comes back on Undo', async () => {
    await pressButton('Delete expense');
    await pressButton('Undo');

    expect(getButton(/Taxi/)).toHaveTextContent(/¥3,400/);
  });
});

describe('with 10 expenses this month', () => {
  const fullMonth = [taxiExpense, ...times(9, () => buildExpense())];
  const paywallReason = 'You’re using all 10 free expenses for that month.';

  test('an 11th this month opens the Paywall', async () => {
    await renderExpenses({expense: fullMonth});

    await enterExpense('500');
    await pressButton('Save expense');

    expect(screen.getByText(paywallReason)).toBeOnTheScreen();
  });

  test('an expense dated last month is saved and shown', async () => {
    await renderExpenses({expense: fullMonth});

    await enterExpense('500');
    await setDate('2026-12-31');
    await pressButton('Save expense');

    expect(screen.getByText('December 2026')).toBeOnTheScreen();
    expect(getButton(/Ink/)).toHaveTextContent(/¥500/);
  });

  test('the form says that the month is full before anything is typed', async () => {
    await renderExpenses({expense: fullMonth});

    await pressButton('New expense');

    expect(screen.getByText(/10 of 10 expenses/)).toBeOnTheScreen();
  });

  test('what was entered survives the Paywall', async () => {
    await renderExpenses({expense: fullMonth});
    await enterExpense('500');
    await pressButton('Take photo');
    await pressButton('Save expense');

    await pressButton('Close');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Ink');
    expect(getButton('View receipt')).toBeOnTheScreen();
  });

  test('moving an expense into this month opens the Paywall', async () => {
    const hotelExpense = buildExpense({date: '2026-12-20', memo: 'Hotel'});
    await renderExpenses({expense: [...fullMonth, hotelExpense]});
    await pressButton('Previous month');
    await pressButton(/Hotel/);

    await setDate('2027-01-02');
    await pressButton('Save expense');

    expect(screen.getByText(paywallReason)).toBeOnTheScreen();
  });

  test('an edit within the month is saved', async () => {
    await renderExpenses({expense: fullMonth});
    await pressButton(/Taxi/);

    await setDate('2027-01-12');
    await pressButton('Save expense');

    expect(screen.getByText('Tuesday, 12 January')).toBeOnTheScreen();
  });

  test('Pro saves an 11th', async () => {
    await renderExpenses({plan: 'pro', expense: fullMonth});

    await enterExpense('500');
    await pressButton('Save expense');

    expect(screen.getByText('11 expenses')).toBeOnTheScreen();
  });
});
