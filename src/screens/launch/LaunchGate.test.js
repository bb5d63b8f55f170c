import {screen} from '@testing-library/react-native';
import {buildClient, buildProject} from '~dev/datasets/recordBuilders';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {renderApp} from '~test/renderApp';
import {seedSnapshot} from '~test/snapshots';
import {pressButton} from '~test/userActions';

test('restores a copy when the database is missing', async () => {
  const services = createFakeServices();
  await seedSnapshot(services.fileSystem, {
    client: [buildClient({id: 'client-1'})],
    project: [buildProject({title: 'Copied site', deliveryDate: '2027-01-20'})],
  });
  await renderApp({services});

  await pressButton(/Manual/);
  await pressButton('Restore');

  expect(screen.getByText('Next up')).toBeOnTheScreen();
  expect(screen.getAllByText(/Copied site/)[0]).toBeOnTheScreen();
});
