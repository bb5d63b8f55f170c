import {screen} from '@testing-library/react-native';
import {renderApp} from '~test/renderApp';
import {fillField, pressButton} from '~test/userActions';

const WRITE_ERROR = /not saved on this phone yet/;

async function addClientWhileWritesFail() {
  const services = await renderApp();
  services.databases.state.update({isWriteFailing: true});
  await pressButton('Add your first client');
  await fillField('Name', 'Minato Foods');
  await pressButton('Save client');
  return services;
}

test('a failed write is shown', async () => {
  await addClientWhileWritesFail();

  expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
});

test('a successful Retry removes the banner', async () => {
  const {databases} = await addClientWhileWritesFail();
  databases.state.update({isWriteFailing: false});

  await pressButton('Retry');

  expect(screen.queryByText(WRITE_ERROR)).toBeNull();
});
