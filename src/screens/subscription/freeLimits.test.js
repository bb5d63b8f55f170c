import {screen} from '@testing-library/react-native';
import range from 'lodash/range';
import {buildClient, buildProject} from '~dev/datasets/recordBuilders';
import {selectLimitUsage} from '~redux/selectors/limitSelectors';
import {updateBilling} from '~test/billing';
import {launchStore} from '~test/launchStore';
import {renderApp} from '~test/renderApp';
import {fillField, openTab, pressButton, pressControl} from '~test/userActions';

const PROJECT_LIMIT_TEXT = 'You’re using all 3 free projects.';
const CLIENT_LIMIT_TEXT = 'You’re using all 3 free clients.';

/** Opens Projects with paid projects "Job 1" and up, the completed project "Old job", and clients "Client 1" and up. */
async function openProjects({projectCount = 0, clientCount = 1, plan}) {
  const client = range(1, clientCount + 1).map(number =>
    buildClient({id: `client-${number}`, name: `Client ${number}`}),
  );
  const project = [
    ...range(1, projectCount + 1).map(number =>
      buildProject({title: `Job ${number}`, status: 'paid'}),
    ),
    buildProject({title: 'Old job', status: 'completed'}),
  ];
  const services = await renderApp({collections: {client, project}, plan});
  await openTab('Projects');
  return services;
}

async function readStoredUsage(services) {
  const {store} = await launchStore({services});
  return selectLimitUsage(store.getState());
}

async function fillNewProject(title) {
  await pressButton('New project');
  await fillField('Title', title);
  await fillField('Amount excl. tax', '50000');
}

async function pressButtons(names) {
  for (const name of names) {
    await pressButton(name);
  }
}

describe('with 3 active projects', () => {
  test.each([
    ['the list', 'Projects', ['New project']],
    ['Home', 'Home', ['Add', 'Add project']],
    ['a client', 'Projects', ['Clients', /Client 1/, 'Add project']],
    ['Duplicate', 'Projects', [/^Job 1/, 'More actions', /^Duplicate/]],
  ])(
    'adding one from %s opens the Paywall and creates nothing',
    async (origin, tabName, buttonNames) => {
      const services = await openProjects({projectCount: 3});
      await openTab(tabName);

      await pressButtons(buttonNames);

      expect(screen.getByText(PROJECT_LIMIT_TEXT)).toBeOnTheScreen();
      expect(await readStoredUsage(services)).toMatchObject({projects: 3});
    },
  );

  test('reopening a completed project opens the Paywall and leaves it completed', async () => {
    const services = await openProjects({projectCount: 3});
    await pressControl('radio', /Completed/);

    await pressButtons([/^Old job/, 'Back to Paid']);

    expect(screen.getByText(PROJECT_LIMIT_TEXT)).toBeOnTheScreen();
    expect(await readStoredUsage(services)).toMatchObject({projects: 3});
  });

  test('completing one moves it to Completed and makes room for a new one', async () => {
    await openProjects({projectCount: 3});
    await pressButtons([/^Job 1/, 'Complete project', 'Back']);

    await fillNewProject('Poster');
    await pressButton('Save project');

    expect(screen.getByRole('button', {name: /^Poster/})).toBeOnTheScreen();
    await pressControl('radio', /Completed/);
    expect(screen.getByRole('button', {name: /^Job 1/})).toBeOnTheScreen();
  });

  test('a Pro user adds a fourth', async () => {
    const services = await openProjects({projectCount: 3, plan: 'pro'});

    await fillNewProject('Poster');
    await pressButton('Save project');

    expect(await readStoredUsage(services)).toMatchObject({projects: 4});
  });
});

describe('with 3 clients', () => {
  test.each([
    ['the list', 'Projects', ['Clients', 'New client']],
    ['Home', 'Home', ['Add', 'Add client']],
    ['the project form', 'Projects', ['New project', /^Client,/, 'New client']],
  ])(
    'adding one from %s opens the Paywall and creates nothing',
    async (origin, tabName, buttonNames) => {
      const services = await openProjects({clientCount: 3});
      await openTab(tabName);

      await pressButtons(buttonNames);

      expect(screen.getByText(CLIENT_LIMIT_TEXT)).toBeOnTheScreen();
      expect(await readStoredUsage(services)).toMatchObject({clients: 3});
    },
  );

  test('the project form keeps what was typed when the Paywall closes', async () => {
    await openProjects({clientCount: 3});
    await fillNewProject('Poster');
    await pressButtons([/^Client,/, 'New client']);

    await pressButton('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Poster');
  });

  test('an inline client typed before a lapse is saved after a purchase', async () => {
    const services = await openProjects({clientCount: 3, plan: 'pro'});
    await pressButtons(['New project', /^Client,/, 'New client']);
    await fillField('Name', 'Kumo Media');
    await updateBilling(services, {plan: 'lapsed'});

    await pressButtons(['Save client', 'Purchase', 'Save client']);

    expect(
      screen.getByRole('button', {name: 'Client, Kumo Media'}),
    ).toBeOnTheScreen();
  });
});

describe('after a lapse with 5 active projects', () => {
  test('all are visible and adding opens the Paywall', async () => {
    await openProjects({projectCount: 5, plan: 'lapsed'});
    expect(screen.getAllByRole('button', {name: /^Job \d/})).toHaveLength(5);

    await pressButton('New project');

    expect(screen.getByText(PROJECT_LIMIT_TEXT)).toBeOnTheScreen();
  });

  test('an edit saves', async () => {
    await openProjects({projectCount: 5, plan: 'lapsed'});
    await pressButtons([/^Job 1/, 'Edit']);
    await fillField('Title', 'Poster');

    await pressButton('Save project');

    expect(screen.getByRole('heading', {name: 'Poster'})).toBeOnTheScreen();
  });

  test.each([
    ['completion', ['Complete project']],
    ['deletion', ['More actions', 'Delete project', 'Delete']],
  ])('Undo reverts a %s', async (change, buttonNames) => {
    const services = await openProjects({projectCount: 5, plan: 'lapsed'});
    await pressButtons([/^Job 1/, ...buttonNames]);

    await pressButton('Undo');

    expect(await readStoredUsage(services)).toMatchObject({projects: 5});
  });

  test('a project typed before the lapse is saved after a purchase', async () => {
    const services = await openProjects({projectCount: 5, plan: 'pro'});
    await fillNewProject('Poster');
    await updateBilling(services, {plan: 'lapsed'});

    await pressButtons(['Save project', 'Purchase', 'Save project']);

    expect(await readStoredUsage(services)).toMatchObject({projects: 6});
  });
});

describe('the limit meter', () => {
  test.each([
    [2, 'Free plan: 2 of 3 active projects'],
    [5, 'Free plan: 5 active projects (limit 3)'],
  ])('shows a count of %i', async (projectCount, expectedText) => {
    await openProjects({projectCount});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is hidden with Pro', async () => {
    await openProjects({projectCount: 2, plan: 'pro'});

    expect(screen.queryByText(/^Free plan/)).toBeNull();
  });
});
