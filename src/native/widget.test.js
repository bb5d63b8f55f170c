import {NativeModules} from 'react-native';
import {widget} from './widget';

const JSON_TEXT = '{"summary":null}';

beforeEach(() => {
  NativeModules.ShimebiWidget = {
    readWidgetFile: jest.fn().mockResolvedValue(JSON_TEXT),
    writeWidgetFile: jest.fn().mockResolvedValue(null),
  };
});

test('resolves to the unparsed text of the file', async () => {
  await expect(widget.readWidgetFile()).resolves.toBe(JSON_TEXT);
});

test('passes the JSON text to the native module as it is', async () => {
  await widget.writeWidgetFile(JSON_TEXT);

  expect(NativeModules.ShimebiWidget.writeWidgetFile).toHaveBeenCalledWith(
    JSON_TEXT,
  );
});
