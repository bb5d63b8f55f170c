import {useFakeState} from '../useFakeState';
import {StateCheckbox, StateSelect} from './controls';

export function DeviceSection({services: {device, linking, network}}) {
  const {openedUrl} = useFakeState(linking.state);
  return (
    <section>
      <h2>Phone</h2>
      <StateSelect
        label="Language"
        state={device.state}
        stateKey="language"
        options={['en', 'ja']}
      />
      <StateSelect
        label="Theme"
        state={device.state}
        stateKey="colorScheme"
        options={['light', 'dark']}
      />
      <StateCheckbox
        label="App in the foreground"
        state={device.state}
        stateKey="isForeground"
      />
      <StateCheckbox label="Online" state={network.state} stateKey="isOnline" />
      <button onClick={() => window.location.reload()}>Relaunch</button>
      <p>A new language applies on relaunch or foreground.</p>
      {openedUrl && <p>Last opened link: {openedUrl}</p>}
    </section>
  );
}
