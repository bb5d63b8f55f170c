import NetInfo from '@react-native-community/netinfo';
import {network} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('turns the reachability poll off', () => {
  const [options] = NetInfo.configure.mock.lastCall;

  expect(options).toEqual({reachabilityShouldRun: expect.any(Function)});
  expect(options.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  network.subscribeToConnection(listener);
  const [handleChange] = NetInfo.addEventListener.mock.lastCall;

  handleChange({isConnected, isInternetReachable: false});

  expect(listener).toHaveBeenCalledWith(expected);
});
