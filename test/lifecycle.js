import {act} from '@testing-library/react-native';
import {advanceTime} from './renderApp';

/** Sends the rendered app to the background, brings it back and waits for its foreground work. */
export async function reenterForeground({device}) {
  await act(async () => device.state.update({isForeground: false}));
  await act(async () => device.state.update({isForeground: true}));
  await advanceTime(1000);
}
