import {act, screen} from '@testing-library/react-native';
import {buildClient, buildProject} from '~dev/datasets/recordBuilders';
import {TEST_NOW} from '~test/clock';
import {createSeededServices} from '~test/launchStore';
import {advanceTime, renderApp} from '~test/renderApp';
import {fillField, openTab, pressButton} from '~test/userActions';

const HOME_HEADING = 'January';
const SITE_URL = 'shimebi://project/site';
const collections = {
  client: [buildClient({id: 'client-1'})],
  project: [
    buildProject({id: 'site', title: 'Brand site'}),
    buildProject({id: 'logo', title: 'Logo'}),
    buildProject({id: 'deleted', deletedAt: TEST_NOW.getTime()}),
  ],
};

async function openUrl({linking}, url) {
  await act(async () => linking.receiveUrl(url));
  await advanceTime(300);
}

async function pressNotification({notifications}, projectId) {
  await act(async () => notifications.pressNotification({projectId}));
  await advanceTime(300);
}

function getHeading(name) {
  return screen.getByRole('heading', {name});
}

describe('at launch', () => {
  test('a link opens its project', async () => {
    const services = await createSeededServices({collections});
    services.linking.state.update({initialUrl: SITE_URL});

    await renderApp({services});

    expect(getHeading('Brand site')).toBeOnTheScreen();
  });

  test.each([
    ['site', 'Brand site'],
    ['deleted', HOME_HEADING],
  ])('a notification of project "%s" opens %s', async (projectId, heading) => {
    const services = await createSeededServices({collections});
    services.notifications.pressNotification({projectId});

    await renderApp({services});

    expect(getHeading(heading)).toBeOnTheScreen();
  });
});

describe('while the app runs', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({collections});
    await openTab('Expenses');
  });

  test('a notification opens its project', async () => {
    await pressNotification(services, 'site');

    expect(getHeading('Brand site')).toBeOnTheScreen();
  });

  test('Back from a linked project leads to Home', async () => {
    await openUrl(services, SITE_URL);

    await pressButton('Back');

    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
  });

  test('the same link works twice', async () => {
    await openUrl(services, SITE_URL);
    await pressButton('Back');

    await openUrl(services, SITE_URL);

    expect(getHeading('Brand site')).toBeOnTheScreen();
  });

  test.each([
    ['shimebi://project/logo', 'Logo'],
    ['shimebi://project/unknown', HOME_HEADING],
    ['shimebi://project/deleted', HOME_HEADING],
    ['shimebi://home', HOME_HEADING],
  ])('%s replaces an open project with %s', async (url, heading) => {
    await openUrl(services, SITE_URL);

    await openUrl(services, url);

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test('the locked widget’s link opens the Paywall', async () => {
    await openUrl(services, 'shimebi://pro');

    expect(screen.getByText(/widgets come with Pro/)).toBeOnTheScreen();
  });

  test('a link waits until a sheet with typed input is closed', async () => {
    await openUrl(services, 'shimebi://project/logo');
    await pressButton('Add task');
    await fillField('Task', 'Sketch');

    await openUrl(services, SITE_URL);
    expect(screen.getByLabelText('Task')).toHaveDisplayValue('Sketch');
    await pressButton('Save task');

    expect(getHeading('Brand site')).toBeOnTheScreen();
    expect(screen.queryByText('Sketch')).toBeNull();
  });

  describe('over a form with typed input', () => {
    beforeEach(async () => {
      await pressButton('New expense');
      await fillField('Amount', '500');
      await openUrl(services, SITE_URL);
    });

    test('Keep editing keeps the input', async () => {
      await pressButton('Keep editing');

      expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
    });

    test('Discard opens the project', async () => {
      await pressButton('Discard');

      expect(getHeading('Brand site')).toBeOnTheScreen();
    });
  });
});

test('the locked widget’s link opens Home for a user who has Pro by now', async () => {
  const services = await renderApp({collections, plan: 'pro'});
  await openTab('Expenses');

  await openUrl(services, 'shimebi://pro');

  expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
});
