import {
  buildClient,
  buildProfile,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {applyStatus} from '~domain/projectStatus';
import {renderApp} from './renderApp';
import {openTab, pressButton} from './userActions';

/** Renders the app on the detail screen of a ¥100,000 project at `status` that has `documents`. Resolves to the services. */
export async function renderProjectDocuments({
  documents = [],
  status = 'delivered',
  hasProfile = true,
  plan = 'pro',
} = {}) {
  const project = buildProject({id: 'project-1'});
  const services = await renderApp({
    plan,
    collections: {
      profile: hasProfile ? [buildProfile()] : [],
      client: [buildClient({id: 'client-1'})],
      project: [applyStatus(project, status, '2027-01-08')],
      document: documents,
    },
  });
  await openTab('Projects');
  await pressButton(/Brand site/);
  return services;
}

/** Renders the editor of a new invoice. It takes the options of `renderProjectDocuments`. */
export async function renderNewInvoice(options) {
  const services = await renderProjectDocuments(options);
  await pressButton('Create invoice');
  return services;
}

export function getSharedFile({shareSheet}) {
  return shareSheet.state.getValue().sharedFile;
}
