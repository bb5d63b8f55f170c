import {act, render, waitFor} from '@testing-library/react-native';
import {App} from '~App';
import {FakeDateTimePicker} from '~dev/fakes/FakeDateTimePicker';
import {FakeSafeAreaProvider} from '~dev/fakes/FakeSafeAreaProvider';
import {createSeededServices} from './launchStore';

/** Moves the fake clock forward by `durationMs` and lets the timers and promises that fall due run. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app and resolves to its services once the splash screen is hidden. It takes the
 * options of `createSeededServices`, or `{services}` to relaunch on existing data.
 */
export async function renderApp(options = {}) {
  const services = options.services ?? (await createSeededServices(options));
  services.device.state.update({isSplashVisible: true});
  render(
    <App
      services={{
        SafeAreaProvider: FakeSafeAreaProvider,
        SystemDateTimePicker: FakeDateTimePicker,
        ...services,
      }}
    />,
  );
  await waitFor(() =>
    expect(services.device.state.getValue().isSplashVisible).toBe(false),
  );
  await advanceTime(100);
  return services;
}
