import {DATASET_BUILDERS} from '~dev/datasets';
import {seedDatabase} from '~dev/seedDatabase';
import {getToday} from '~domain/dates';
import {indexedDbDisk} from './indexedDbDisk';

/** For each query parameter: the fake whose state it sets, and the state key. */
const STATE_PARAMETERS = {
  language: {serviceName: 'device', key: 'language'},
  theme: {serviceName: 'device', key: 'colorScheme'},
  plan: {serviceName: 'billing', key: 'plan'},
};

async function installDataset(services, datasetName) {
  await indexedDbDisk.clear();
  services.databases.state.update({
    isReadFailing: false,
    isWriteFailing: false,
  });
  services.billing.state.update({connection: 'online'});
  const collections = DATASET_BUILDERS[datasetName](
    getToday(),
    services.device.getLanguage(),
  );
  await seedDatabase(services, {collections});
}

/** Applies the page's query parameters once. All but `apiPort` then leave the address, so a reload keeps the user's changes. */
export async function applyQueryParameters(services) {
  const url = new URL(window.location.href);
  const parameters = url.searchParams;

  for (const [name, {serviceName, key}] of Object.entries(STATE_PARAMETERS)) {
    if (parameters.has(name)) {
      services[serviceName].state.update({[key]: parameters.get(name)});
      parameters.delete(name);
    }
  }
  if (parameters.has('apiPort')) {
    services.config = {
      ...services.config,
      apiUrl: `http://127.0.0.1:${Number(parameters.get('apiPort'))}`,
    };
  }
  if (parameters.has('dataset')) {
    await installDataset(services, parameters.get('dataset'));
    parameters.delete('dataset');
  }
  window.history.replaceState(null, '', url);
}
