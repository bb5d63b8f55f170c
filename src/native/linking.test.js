import {Linking} from 'react-native';
import {linking} from './linking';

test('reports the URL of each link event', () => {
  const listener = jest.fn();
  linking.subscribeToUrls(listener);
  const [eventName, handleEvent] = Linking.addEventListener.mock.lastCall;

  handleEvent({url: 'shimebi://home'});

  expect(eventName).toBe('url');
  expect(listener).toHaveBeenCalledWith('shimebi://home');
});

test('unsubscribing removes the event listener', () => {
  const subscription = {remove: jest.fn()};
  Linking.addEventListener.mockReturnValueOnce(subscription);

  const unsubscribe = linking.subscribeToUrls(jest.fn());
  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
