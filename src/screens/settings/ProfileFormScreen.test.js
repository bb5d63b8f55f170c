import {screen} from '@testing-library/react-native';
import {buildProfile} from '~dev/datasets/recordBuilders';
import {selectCollections} from '~redux/selectors/recordSelectors';
import {launchStore} from '~test/launchStore';
import {renderApp} from '~test/renderApp';
import {fillField, openTab, pressButton} from '~test/userActions';

async function openProfileForm(options) {
  const services = await renderApp(options);
  await openTab('Settings');
  await pressButton(/^Business profile/);
  return services;
}

async function readStoredProfiles(services) {
  const {store} = await launchStore({services});
  return selectCollections(store.getState()).profile;
}

test('saving returns to the previous screen', async () => {
  await openProfileForm();
  await fillField('Business name', 'Studio Sora');

  await pressButton('Save profile');

  expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
  expect(screen.getByText('Profile saved')).toBeOnTheScreen();
});

test('the first save stores every field under the fixed profile id', async () => {
  const services = await openProfileForm();
  await fillField('Business name', 'スタジオ空');
  await fillField('Your name', '髙﨑 そら');
  await fillField('Registration number', 'Ｔ１－２３４５－６７８９－０１２３');
  await fillField('Address', '東京都渋谷区');
  await fillField('Bank details', 'みなと銀行 普通 1234567');

  await pressButton('Save profile');

  expect(await readStoredProfiles(services)).toMatchObject([
    {
      id: 'profile',
      businessName: 'スタジオ空',
      ownerName: '髙﨑 そら',
      registrationNumber: 'T1234567890123',
      address: '東京都渋谷区',
      bankDetails: 'みなと銀行 普通 1234567',
    },
  ]);
});

test('an edit changes the one stored profile and keeps its other fields', async () => {
  const profile = buildProfile({address: 'Tokyo'});
  const services = await openProfileForm({collections: {profile: [profile]}});
  await fillField('Business name', 'Studio Umi');

  await pressButton('Save profile');

  expect(await readStoredProfiles(services)).toMatchObject([
    {
      businessName: 'Studio Umi',
      address: 'Tokyo',
      createdAt: profile.createdAt,
    },
  ]);
});

test('a blank profile is not stored', async () => {
  const services = await openProfileForm();

  await pressButton('Save profile');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(await readStoredProfiles(services)).toEqual([]);
});

test('a short registration number gets a message that names the format', async () => {
  await openProfileForm({collections: {profile: [buildProfile()]}});
  await fillField('Registration number', 'T123');

  await pressButton('Save profile');

  expect(screen.getByText('Enter T followed by 13 digits.')).toBeOnTheScreen();
});
