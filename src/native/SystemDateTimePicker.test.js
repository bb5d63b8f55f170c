import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, screen} from '@testing-library/react-native';
import {createSeededServices} from '~test/launchStore';
import {renderApp} from '~test/renderApp';
import {pressButton} from '~test/userActions';
import {SystemDateTimePicker as AndroidPicker} from './SystemDateTimePicker.android';
import {SystemDateTimePicker as IosPicker} from './SystemDateTimePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn()},
}));

const LATE_EVENING = new Date(2027, 0, 31, 23, 30);
const EXPECTED_OPTIONS = {
  mode: 'date',
  value: new Date(2027, 0, 15, 12),
  minimumDate: new Date(2000, 0, 1, 12),
  maximumDate: new Date(2099, 11, 31, 12),
};

async function openDeliveryPicker(SystemDateTimePicker) {
  await renderApp({
    services: {...(await createSeededServices()), SystemDateTimePicker},
  });
  await pressButton('Add project');
  await pressButton('Delivery, Not set');
}

describe('on Android', () => {
  const getOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => openDeliveryPicker(AndroidPicker));

  test('the dialog opens at local noon of today', () => {
    expect(getOptions()).toMatchObject(EXPECTED_OPTIONS);
  });

  test('the chosen local date fills the field', async () => {
    await act(async () => getOptions().onValueChange({}, LATE_EVENING));

    expect(
      screen.getByRole('button', {name: 'Delivery, 31 Jan 2027'}),
    ).toBeOnTheScreen();
  });

  test('a dismissal leaves the field empty', async () => {
    await act(async () => getOptions().onDismiss());

    expect(
      screen.getByRole('button', {name: 'Delivery, Not set'}),
    ).toBeOnTheScreen();
  });
});

describe('on iOS', () => {
  const getProps = () => DateTimePicker.mock.lastCall[0];

  beforeEach(() => openDeliveryPicker(IosPicker));

  test('the inline calendar opens at local noon of today', () => {
    expect(getProps()).toMatchObject({
      ...EXPECTED_OPTIONS,
      display: 'inline',
      locale: 'en-US',
      themeVariant: 'light',
    });
  });

  test('Done fills the field with the chosen local date', async () => {
    await act(async () => getProps().onValueChange({}, LATE_EVENING));
    await pressButton('Done');

    expect(
      screen.getByRole('button', {name: 'Delivery, 31 Jan 2027'}),
    ).toBeOnTheScreen();
  });
});
