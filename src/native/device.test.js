import {AppState} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';
import {device} from './device';

jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-localize', () => ({findBestLanguageTag: jest.fn()}));

function collectForegroundChanges(appStates) {
  const listener = jest.fn();
  device.subscribeToForeground(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  appStates.forEach(appState => handleChange(appState));
  return listener.mock.calls.flat();
}

test('leaving and returning are one change each', () => {
  expect(
    collectForegroundChanges(['inactive', 'background', 'inactive', 'active']),
  ).toEqual([false, true]);
});

test('a system sheet over the app is no change', () => {
  expect(collectForegroundChanges(['inactive', 'active'])).toEqual([]);
});

test.each([
  [{languageTag: 'ja'}, 'ja'],
  [undefined, 'en'],
])('best match %j gives language %s', (match, expectedLanguage) => {
  findBestLanguageTag.mockReturnValue(match);

  expect(device.getLanguage()).toBe(expectedLanguage);
});
