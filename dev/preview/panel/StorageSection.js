import {StateCheckbox} from './controls';

export function StorageSection({services: {databases, fileSystem}}) {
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
    </section>
  );
}
