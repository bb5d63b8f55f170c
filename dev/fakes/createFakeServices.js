import {DEV_CONFIG} from '~dev/devConfig';
import {createFakeBillingService} from './fakeBillingService';
import {createFakeCloudAccount} from './fakeCloudAccount';
import {createFakeDatabases} from './fakeDatabases';
import {createFakeDevice} from './fakeDevice';
import {createFakeFileSystem} from './fakeFileSystem';
import {createFakeImagePicker} from './fakeImagePicker';
import {createFakeLinking} from './fakeLinking';
import {createFakeNetwork} from './fakeNetwork';
import {createFakeNotifications} from './fakeNotifications';
import {createFakePdfRenderer} from './fakePdfRenderer';
import {createFakeShareSheet} from './fakeShareSheet';
import {createFakeWidget} from './fakeWidget';
import {createMemoryDisk} from './memoryDisk';

/** Returns a fake for every service that the store uses. `App` also needs the two fake components. */
export function createFakeServices({
  disk = createMemoryDisk(),
  containerPath,
} = {}) {
  const fileSystem = createFakeFileSystem(disk, containerPath);
  return {
    config: DEV_CONFIG,
    billing: createFakeBillingService(),
    cloudAccount: createFakeCloudAccount(),
    databases: createFakeDatabases(disk),
    device: createFakeDevice(),
    fileSystem,
    imagePicker: createFakeImagePicker(fileSystem),
    linking: createFakeLinking(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    pdfRenderer: createFakePdfRenderer(fileSystem),
    shareSheet: createFakeShareSheet(fileSystem),
    widget: createFakeWidget(),
  };
}
