import {createFakeServices} from '~dev/fakes/createFakeServices';
import {FakeDateTimePicker} from '~dev/fakes/FakeDateTimePicker';
import {FakeSafeAreaProvider} from '~dev/fakes/FakeSafeAreaProvider';
import {indexedDbDisk} from './indexedDbDisk';

const SERVICES_WITH_LASTING_STATE = [
  'billing',
  'cloudAccount',
  'databases',
  'device',
  'fileSystem',
  'network',
  'notifications',
  'widget',
];

function BrowserInput({label, mode, text, onChangeText}) {
  return (
    <input
      className="picker-input"
      aria-label={label}
      type={mode}
      value={text}
      onChange={event => onChangeText(event.target.value)}
    />
  );
}

function BrowserDateTimePicker(pickerProps) {
  return <FakeDateTimePicker {...pickerProps} Input={BrowserInput} />;
}

function persistFakeState(serviceName, state) {
  state?.update(JSON.parse(localStorage.getItem(serviceName)));
  state?.subscribe(value =>
    localStorage.setItem(serviceName, JSON.stringify(value)),
  );
}

/** Returns fakes for every service, with data and fake state that survive a reload. */
export function createPreviewServices() {
  const services = createFakeServices({disk: indexedDbDisk});
  services.device.state.update({
    language: navigator.language.startsWith('ja') ? 'ja' : 'en',
  });
  SERVICES_WITH_LASTING_STATE.forEach(name =>
    persistFakeState(name, services[name].state),
  );
  services.device.state.update({isForeground: true});
  document.addEventListener('visibilitychange', () =>
    services.device.state.update({isForeground: !document.hidden}),
  );
  return {
    ...services,
    SafeAreaProvider: FakeSafeAreaProvider,
    SystemDateTimePicker: BrowserDateTimePicker,
  };
}
