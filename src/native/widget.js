import {NativeModules} from 'react-native';

export const widget = {
  /** Resolves to the JSON text of the file shared with the widgets, or null if it is missing or unreadable. */
  readWidgetFile: () => NativeModules.ShimebiWidget.readWidgetFile(),
  /** Replaces the shared file atomically and asks the system to reload the widgets. */
  writeWidgetFile: json => NativeModules.ShimebiWidget.writeWidgetFile(json),
};
