import {act, screen, within} from '@testing-library/react-native';
import {
  getDay,
  listDotKinds,
  openCalendar,
  pressDay,
} from '~test/calendarActions';
import {renderApp} from '~test/renderApp';
import {openTab, pressButton, pressControl} from '~test/userActions';
import {PALETTES} from '~theme/palettes';

const {tones, text: textColor} = PALETTES.light;

function getDayNumber(dayName) {
  return within(getDay(dayName)).getByText(/^\d+$/);
}

describe('the grid', () => {
  test('a project’s three dates get a dot each, and tapping a day lists its item', async () => {
    await openCalendar();

    await pressDay('22 January');

    expect(screen.getAllByTestId(/-dot$/)).toHaveLength(3);
    expect(listDotKinds('22 January')).toEqual(['delivery']);
    expect(listDotKinds('25 January')).toEqual(['invoice']);
    expect(listDotKinds('29 January')).toEqual(['payment']);
    expect(screen.getByText('Deliver · ¥100,000 excl. tax')).toBeOnTheScreen();
    expect(screen.getByText('Brand site · Aoba Design')).toBeOnTheScreen();
  });

  test('Sundays and national holidays are red, and Saturdays blue', async () => {
    await openCalendar();

    expect(getDayNumber('9 January')).toHaveStyle({color: tones.blue.text});
    expect(getDayNumber('10 January')).toHaveStyle({color: tones.red.text});
    expect(getDayNumber('11 January')).toHaveStyle({color: tones.red.text});
    expect(getDayNumber('12 January')).toHaveStyle({color: textColor});
  });

  test('a screen reader hears a day’s date, holiday, kinds and their states', async () => {
    await openCalendar({
      project: {deliveryDate: '2027-01-11'},
      tasks: [{dueDate: '2027-01-11', done: true}],
    });

    expect(getDay('11 January')).toHaveAccessibleName(
      'Monday, 11 January, Coming of Age Day, Delivery overdue, Task done',
    );
  });

  test('follows a change of theme', async () => {
    const {device} = await openCalendar();

    await act(async () => device.state.update({colorScheme: 'dark'}));

    expect(getDayNumber('12 January')).toHaveStyle({color: PALETTES.dark.text});
  });

  test('follows a change of language', async () => {
    const {device} = await openCalendar();

    await act(async () => device.state.update({isForeground: false}));
    await act(async () =>
      device.state.update({language: 'ja', isForeground: true}),
    );

    expect(screen.getByLabelText('1月11日（月）, 成人の日')).toBeOnTheScreen();
    expect(
      screen.getByText('水', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });
});

describe('the legend', () => {
  test('hides the dots and items of a kind', async () => {
    await openCalendar({tasks: [{dueDate: '2027-01-22'}]});
    await pressDay('22 January');

    await pressControl('checkbox', 'Delivery');

    expect(listDotKinds('22 January')).toEqual(['task']);
    expect(screen.queryByText(/^Deliver ·/)).toBeNull();
    expect(
      screen.getByText('1 item is hidden by the filter.'),
    ).toBeOnTheScreen();
  });

  test('Show all brings hidden items back', async () => {
    await openCalendar();
    await pressDay('22 January');
    await pressControl('checkbox', 'Delivery');

    await pressButton('Show all');

    expect(screen.getByRole('checkbox', {name: 'Delivery'})).toBeChecked();
    expect(screen.getByText(/^Deliver ·/)).toBeOnTheScreen();
  });
});

describe('the selected day', () => {
  test('names its holiday', async () => {
    await openCalendar();

    await pressDay('11 January');

    expect(screen.getByText('Coming of Age Day')).toBeOnTheScreen();
  });

  test.each([
    ['delivered', 'Done'],
    ['in_progress', '3 days late'],
  ])(
    'marks the past delivery of a project that is %s as "%s"',
    async (status, label) => {
      await openCalendar({project: {status, deliveryDate: '2027-01-12'}});

      await pressDay('12 January');

      expect(screen.getByText(label)).toBeOnTheScreen();
    },
  );

  test('warns that a payment falls on a bank holiday', async () => {
    await openCalendar({project: {paymentDueDate: '2027-01-31'}});

    await pressDay('31 January');

    expect(screen.getByText(/^Banks are closed on this day/)).toBeOnTheScreen();
  });

  test('leads to the next day with an item if it is empty, across months', async () => {
    await openCalendar({project: {paymentDueDate: '2027-03-31'}});
    await pressDay('26 January');

    await pressButton(/Next: 31 Mar · Payment/);

    expect(getDay('31 March')).toBeSelected();
  });

  test('offers to add something if no later day has an item', async () => {
    await renderApp();
    await openTab('Calendar');

    await pressButton(/Nothing on this day/);

    expect(
      screen.getByRole('heading', {name: 'Add on this day'}),
    ).toBeOnTheScreen();
  });
});

describe('the month’s payments', () => {
  const paidProject = {
    title: 'Logo',
    status: 'paid',
    amountExTax: 50000,
    paymentDueDate: '2027-01-08',
  };

  test('are totalled in the header', async () => {
    await openCalendar({otherProjects: [paidProject]});

    expect(screen.getByText('¥165,000 expected (estimate)')).toBeOnTheScreen();
  });

  test('read as received once all have arrived', async () => {
    await openCalendar({project: paidProject});

    expect(screen.getByText('¥55,000 received (estimate)')).toBeOnTheScreen();
  });

  test('open as a list from their progress card', async () => {
    await openCalendar({otherProjects: [paidProject]});

    await pressButton(/¥55,000 of ¥165,000 received/);

    expect(screen.getByText('8 Jan · Logo · Aoba Design')).toBeOnTheScreen();
    expect(
      screen.getByText('29 Jan · Brand site · Aoba Design'),
    ).toBeOnTheScreen();
  });
});

describe('overdue items', () => {
  test('of earlier months are one tap away', async () => {
    await openCalendar({project: {deliveryDate: '2026-11-30'}});

    await pressButton('1 item overdue since 30 Nov 2026');

    expect(screen.getByText(/^Deliver ·/)).toBeOnTheScreen();
    expect(screen.getByText('46 days late')).toBeOnTheScreen();
  });

  test('leave their list when they are finished', async () => {
    await openCalendar({tasks: [{dueDate: '2026-12-01'}]});
    await pressButton(/1 item overdue/);

    await pressControl('checkbox', 'Wireframes');

    expect(screen.getByText('Nothing is overdue')).toBeOnTheScreen();
  });
});
