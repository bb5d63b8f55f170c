import {
  loseDatabase,
  raiseDatabaseVersion,
  raiseSnapshotVersion,
  truncateSnapshot,
} from '~dev/storageFaults';
import {StateCheckbox} from './controls';

const FAULTS_BY_LABEL = {
  'Truncate newest snapshot': truncateSnapshot,
  'Snapshot from a newer version': raiseSnapshotVersion,
  'Lose the database': loseDatabase,
  'Database from a newer version': raiseDatabaseVersion,
};

export function StorageSection({services}) {
  const {databases, fileSystem} = services;

  async function relaunchWithFault(injectFault) {
    await injectFault(services);
    window.location.reload();
  }

  return (
    <section>
      <h2>Storage</h2>
      <StateCheckbox
        label="Database reads fail"
        state={databases.state}
        stateKey="isReadFailing"
      />
      <StateCheckbox
        label="Database writes fail"
        state={databases.state}
        stateKey="isWriteFailing"
      />
      <StateCheckbox
        label="No room for files"
        state={fileSystem.state}
        stateKey="isDiskFull"
      />
      {Object.entries(FAULTS_BY_LABEL).map(([label, injectFault]) => (
        <button key={label} onClick={() => relaunchWithFault(injectFault)}>
          {label}
        </button>
      ))}
    </section>
  );
}
