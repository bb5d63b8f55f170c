import {lightFormat} from 'date-fns/lightFormat';
import {useState} from 'react';
import {useFakeState} from '../useFakeState';
import {StateCheckbox, StateSelect} from './controls';

function PendingNotifications({notifications}) {
  const {pending} = useFakeState(notifications.state);
  return (
    <>
      <p>Scheduled: {pending.length}</p>
      <ol>
        {pending.map(({id, timestamp, title, body}) => (
          <li key={id}>
            {lightFormat(timestamp, 'yyyy-MM-dd HH:mm')} {title} ({body})
          </li>
        ))}
      </ol>
      {pending.length > 0 && (
        <button
          onClick={() =>
            notifications.deliverNotifications(pending[0].timestamp)
          }>
          Show the next one now
        </button>
      )}
    </>
  );
}

function LinkForm({linking}) {
  const [url, setUrl] = useState('shimebi://home');
  return (
    <label>
      Link
      <input value={url} onChange={event => setUrl(event.target.value)} />
      <button onClick={() => linking.receiveUrl(url)}>Open</button>
    </label>
  );
}

export function NotificationSection({services: {linking, notifications}}) {
  return (
    <section>
      <h2>Notifications and links</h2>
      <StateSelect
        label="Permission"
        state={notifications.state}
        stateKey="permission"
        options={['undetermined', 'granted', 'denied']}
      />
      <StateSelect
        label="Answer to the prompt"
        state={notifications.state}
        stateKey="promptAnswer"
        options={['granted', 'denied']}
      />
      <StateCheckbox
        label="Scheduling fails"
        state={notifications.state}
        stateKey="isSchedulingFailing"
      />
      <LinkForm linking={linking} />
      <PendingNotifications notifications={notifications} />
    </section>
  );
}
