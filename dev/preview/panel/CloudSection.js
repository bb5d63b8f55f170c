import axios from 'axios';
import {useState} from 'react';
import {ACCOUNT_STATUSES} from '~dev/fakes/fakeCloudAccount';
import {useFakeState} from '../useFakeState';
import {StateCheckbox, StateSelect} from './controls';

const TEST_LOGINS = ['sora', 'ren'];
const SERVER_MODES = ['normal', 'delay', 'unauthorized', 'fail'];

/** Tells the fake server how to answer `login`. */
function ServerModeButtons({apiUrl, login}) {
  const [message, setMessage] = useState('Server mode');

  function setServerMode(mode) {
    axios.put(`${apiUrl}/dev/behaviors/${login}`, {mode}).then(
      () => setMessage(`Server mode: ${mode}`),
      () => setMessage(`No fake server answers at ${apiUrl}`),
    );
  }

  return (
    <>
      <p>{message}</p>
      {SERVER_MODES.map(mode => (
        <button key={mode} onClick={() => setServerMode(mode)}>
          {mode}
        </button>
      ))}
    </>
  );
}

export function CloudSection({services: {cloudAccount, config, network}}) {
  const {login} = useFakeState(cloudAccount.state);
  return (
    <section>
      <h2>Cloud</h2>
      <StateCheckbox label="Online" state={network.state} stateKey="isOnline" />
      <StateSelect
        label="Account status"
        state={cloudAccount.state}
        stateKey="status"
        options={ACCOUNT_STATUSES}
      />
      <StateSelect
        label="Test login"
        state={cloudAccount.state}
        stateKey="login"
        options={TEST_LOGINS}
      />
      <ServerModeButtons key={login} apiUrl={config.apiUrl} login={login} />
    </section>
  );
}
