import {DATASET_BUILDERS} from '~dev/datasets';

function loadDataset(name) {
  const url = new URL(window.location.href);
  url.searchParams.set('dataset', name);
  window.location.assign(url);
}

export function DatasetSection() {
  return (
    <section>
      <h2>Reinstall with data</h2>
      {Object.keys(DATASET_BUILDERS).map(name => (
        <button key={name} onClick={() => loadDataset(name)}>
          {name}
        </button>
      ))}
    </section>
  );
}
