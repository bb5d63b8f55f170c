/** The entry point of debug builds on a phone. */
import {AppRegistry} from 'react-native';
import {App} from '~App';
import {createNativeServices} from '~native/createNativeServices';
import {registerNotificationHandlers} from '~native/notifications';
import {name as appName} from '../app.json';
import {DEV_CONFIG} from './devConfig';
import {createFakeBillingService} from './fakes/fakeBillingService';
import {createFakeCloudAccount} from './fakes/fakeCloudAccount';

const services = {
  ...createNativeServices(DEV_CONFIG),
  billing: createFakeBillingService(),
  cloudAccount: createFakeCloudAccount(),
};

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => () => <App services={services} />);
