/** The entry point of the browser preview. */
import {createRoot} from 'react-dom/client';
import {AppRegistry} from 'react-native';
import {App} from '~App';
import {name as appName} from '../app.json';
import {createPreviewServices} from './preview/createPreviewServices';
import {SystemOverlays} from './preview/overlays/SystemOverlays';
import {Panel} from './preview/panel/Panel';
import {applyQueryParameters} from './preview/queryParameters';

async function startPreview() {
  const services = createPreviewServices();
  await applyQueryParameters(services);
  // Browser tests drive the fakes through this global.
  window.services = services;

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('app'),
    initialProps: {services},
  });
  createRoot(document.getElementById('system-overlays')).render(
    <SystemOverlays services={services} />,
  );
  createRoot(document.getElementById('panel')).render(
    <Panel services={services} />,
  );
}

startPreview();
