import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createBillingService} from './billing';
import {createCloudAccount} from './cloudAccount';
import {databases} from './databases';
import {device} from './device';
import {fileSystem} from './fileSystem';
import {imagePicker} from './imagePicker';
import {linking} from './linking';
import {network} from './network';
import {notifications} from './notifications';
import {pdfRenderer} from './pdfRenderer';
import {shareSheet} from './shareSheet';
import {SystemDateTimePicker} from './SystemDateTimePicker';
import {widget} from './widget';

/** Returns the `services` object for `App` on a phone. */
export function createNativeServices(config) {
  return {
    config,
    billing: createBillingService([
      config.monthlyProductId,
      config.yearlyProductId,
    ]),
    cloudAccount: createCloudAccount(config),
    databases,
    device,
    fileSystem,
    imagePicker,
    linking,
    network,
    notifications,
    pdfRenderer,
    shareSheet,
    widget,
    SafeAreaProvider,
    SystemDateTimePicker,
  };
}
