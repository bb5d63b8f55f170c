import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {APP_VERSION} from '~config/appVersion';
import {renderApp} from '~test/renderApp';
import {openTab, pressButton, pressControl} from '~test/userActions';
import {PALETTES} from '~theme/palettes';

async function openSettings(options) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

async function choosePreference(rowName, optionName) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

test('a chosen language applies at once', async () => {
  await openSettings();

  await choosePreference(/^Language/, '日本語');

  expect(screen.getByRole('heading', {name: '設定'})).toBeOnTheScreen();
});

test('a chosen language survives a relaunch', async () => {
  const services = await openSettings();
  await choosePreference(/^Language/, '日本語');

  screen.unmount();
  await renderApp({services});

  expect(screen.getByRole('tab', {name: 'ホーム'})).toBeOnTheScreen();
});

test('the dark appearance overrides a light phone', async () => {
  await openSettings();

  await choosePreference(/^Appearance/, 'Dark');

  expect(screen.getByText('Business profile')).toHaveStyle({
    color: PALETTES.dark.text,
  });
});

test('About the figures shows the disclaimer and the version', async () => {
  await openSettings();

  await pressButton(/^About the figures/);

  expect(
    screen.getByText(/does not make tax judgements or file tax returns/),
  ).toBeOnTheScreen();
  expect(screen.getByText(`Shimebi version ${APP_VERSION}`)).toBeOnTheScreen();
});

test('Reports leads a free user to the Paywall', async () => {
  await openSettings();

  await pressButton(/^Reports/);

  expect(screen.getByText('Reports come with Pro.')).toBeOnTheScreen();
});

test('the widget guide gives the steps for this platform', async () => {
  await openSettings({plan: 'pro'});

  await pressButton(/^Home-screen widget/);

  const expectedStep = {ios: /^Tap Edit/, android: /^Tap Widgets/}[Platform.OS];
  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

test('a purchase from the widget row continues to the guide inside the Settings tab', async () => {
  await openSettings();
  await pressButton(/^Home-screen widget/);

  await pressButton('Start 7-day free trial');

  expect(
    screen.getByRole('heading', {name: 'Add the widget'}),
  ).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Settings'})).toBeSelected();
});
