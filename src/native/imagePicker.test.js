import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {imagePicker} from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const RESIZE_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2000,
  maxHeight: 2000,
  quality: 0.7,
};

beforeEach(() => {
  launchCamera.mockReset().mockResolvedValue({didCancel: true});
  launchImageLibrary.mockReset().mockResolvedValue({didCancel: true});
});

test('opens a full-screen camera for a resized photo', async () => {
  await imagePicker.pickImage('camera');

  expect(launchCamera).toHaveBeenCalledWith({
    ...RESIZE_OPTIONS,
    presentationStyle: 'fullScreen',
  });
});

test('opens the library for a resized photo', async () => {
  await imagePicker.pickImage('library');

  expect(launchImageLibrary).toHaveBeenCalledWith(RESIZE_OPTIONS);
});

test('converts the picked file’s URL to a path', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///tmp/My%20Photo.jpg'}],
  });

  expect(await imagePicker.pickImage('library')).toEqual({
    status: 'picked',
    path: '/tmp/My Photo.jpg',
  });
});

test('reports a cancelled library', async () => {
  expect(await imagePicker.pickImage('library')).toEqual({status: 'cancelled'});
});

test('a cancelled camera may be a denied one on iOS only', async () => {
  expect(await imagePicker.pickImage('camera')).toEqual({
    status: Platform.select({ios: 'cancelledOrDenied', android: 'cancelled'}),
  });
});

test.each([
  ['permission', 'denied'],
  ['camera_unavailable', 'unavailable'],
  ['others', 'failed'],
])('reports error code %s as %s', async (errorCode, status) => {
  launchCamera.mockResolvedValue({errorCode});

  expect(await imagePicker.pickImage('camera')).toEqual({status});
});
