import {backgroundWriteListener} from './backgroundWriteListener';
import {cleanupListeners} from './cleanupListeners';
import {cloudListeners} from './cloudListeners';
import {entitlementListeners} from './entitlementListeners';
import {languageListener} from './languageListener';
import {reminderListeners} from './reminderListeners';
import {snapshotListeners} from './snapshotListeners';
import {widgetListeners} from './widgetListeners';
import {writeRetryListener} from './writeRetryListener';

/** Options for the listener middleware's `startListening`, one per effect. */
export const LISTENERS = [
  languageListener,
  writeRetryListener,
  backgroundWriteListener,
  ...snapshotListeners,
  ...cleanupListeners,
  ...entitlementListeners,
  ...reminderListeners,
  ...widgetListeners,
  ...cloudListeners,
];
