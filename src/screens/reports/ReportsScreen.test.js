import {fireEvent, screen} from '@testing-library/react-native';
import range from 'lodash/range';
import {
  buildClient,
  buildExpense,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {advanceTime, renderApp} from '~test/renderApp';
import {pressButton, pressControl} from '~test/userActions';

const COLLECTIONS = {
  client: [buildClient({id: 'client-1'})],
  project: [
    buildProject({
      id: 'project-1',
      status: 'paid',
      isWithholdingEnabled: true,
      deliveryDate: '2026-11-20',
      paidAt: '2027-01-08',
    }),
  ],
  expense: [
    buildExpense({date: '2026-11-05', amount: 8000}),
    buildExpense({date: '2026-03-05', amount: 2000, category: 'software'}),
    buildExpense({date: '2027-01-04', memo: '打合せ', projectId: 'project-1'}),
    buildExpense({date: '2027-01-12', amount: 640, category: 'transport'}),
    buildExpense({date: '2027-02-01'}),
  ],
};

async function openReports(options) {
  const services = await renderApp({
    collections: COLLECTIONS,
    plan: 'pro',
    ...options,
  });
  await pressButton('Reports');
  return services;
}

async function openLastYear() {
  await openReports();
  await pressButton('Previous year');
}

/** Returns the first row that a screen reader reads as one element with `label`. */
function getRow(label) {
  let element = screen.getAllByText(label)[0].parent;
  while (element.type !== 'View' || !element.props.accessible) {
    element = element.parent;
  }
  return element;
}

describe('a free user', () => {
  beforeEach(() => openReports({plan: 'free'}));

  test('sees what Reports offers, without figures', () => {
    expect(screen.getByText('Figures for your tax return')).toBeOnTheScreen();
    expect(screen.queryByText(/¥/)).toBeNull();
  });

  test.each([
    ['See Pro', 'Reports come with Pro.'],
    ['Export CSV', 'CSV export comes with Pro.'],
  ])('reaches the Paywall from %s', async (label, expectedReason) => {
    await pressButton(label);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });
});

describe('a year’s report', () => {
  test('leads with the year’s profit', async () => {
    await openLastYear();

    expect(getRow('Estimated profit, 2026')).toHaveTextContent(/¥90,000$/);
  });

  test('a screen reader hears each month’s bars', async () => {
    await openLastYear();

    expect(screen.getByRole('radio', {name: /^March/})).toHaveAccessibleName(
      'March 2026, Revenue ¥0, Expenses ¥2,000, Profit -¥2,000',
    );
  });

  test('tapping a month shows its figures', async () => {
    await openLastYear();

    await pressControl('radio', /^November 2026/);

    expect(getRow('Profit')).toHaveTextContent(/¥92,000$/);
  });

  test('the list holds every month that has figures', async () => {
    await openLastYear();

    await pressButton('Show as list');

    expect(screen.getAllByRole('heading', {name: /^\w+ 2026$/})).toHaveLength(
      2,
    );
  });

  test('names each expense category with its share', async () => {
    await openLastYear();

    expect(getRow('Software')).toHaveTextContent('Software20%¥2,000');
  });

  test('counts a January payment as unpaid at year end', async () => {
    await openLastYear();

    expect(getRow('Unpaid on 31 Dec')).toHaveTextContent(/¥99,790$/);
  });

  test('groups the clients after the five largest', async () => {
    const clients = range(7).map(index =>
      buildClient({name: `Client ${index}`}),
    );
    const projects = clients.map(({id}, index) =>
      buildProject({
        clientId: id,
        status: 'delivered',
        deliveryDate: '2027-01-05',
        amountExTax: (index + 1) * 1000,
      }),
    );

    await openReports({collections: {client: clients, project: projects}});

    expect(getRow('2 other clients')).toHaveTextContent(/¥3,000$/);
  });

  test('an empty year leads to the latest year with figures', async () => {
    await openReports({collections: {...COLLECTIONS, expense: []}});

    await pressButton('Show 2026');

    expect(getRow('Estimated profit, 2026')).toHaveTextContent(/¥100,000$/);
  });
});

describe('Export CSV', () => {
  let services;

  function getSharedFile() {
    return services.shareSheet.state.getValue().sharedFile;
  }

  beforeEach(async () => {
    services = await openReports();
    await pressButton('Export CSV');
  });

  test('the expenses of a month have the header and one row each', async () => {
    await pressControl('radio', 'Month');

    await pressButton('Export');

    expect(getSharedFile().text.split('\r\n')).toEqual([
      '\uFEFFdate,amount,category,project,memo',
      '2027-01-04,1000,Supplies,Brand site,打合せ',
      '2027-01-12,640,Transport,,',
      '',
    ]);
  });

  test('exports the chosen table for another year', async () => {
    await pressControl('radio', 'Projects');
    await pressButton('Previous year');

    await pressButton('Export');

    expect(getSharedFile().name).toBe('shimebi-projects-2026.csv');
  });

  test('says when there is nothing to export', async () => {
    await pressControl('radio', 'Documents');

    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Export'})).toBeDisabled();
  });

  test('a failed write is reported and shares no partial file', async () => {
    services.fileSystem.state.update({isDiskFull: true});

    await pressButton('Export');

    expect(
      screen.getByText(/^The file could not be exported/),
    ).toBeOnTheScreen();
    expect(getSharedFile()).toBeNull();
  });

  test('Retry exports once there is room', async () => {
    services.fileSystem.state.update({isDiskFull: true});
    await pressButton('Export');
    services.fileSystem.state.update({isDiskFull: false});

    await pressButton('Retry');

    expect(getSharedFile().text).toMatch(/2027-02-01,1000,Supplies,,\r\n$/);
  });

  test('a double tap opens the share sheet once', async () => {
    const shareFile = jest.spyOn(services.shareSheet, 'shareFile');

    fireEvent.press(screen.getByRole('button', {name: 'Export'}));
    await advanceTime(100);
    await pressButton('Export');

    expect(shareFile).toHaveBeenCalledTimes(1);
  });
});
