import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

// 2,000 pixels keep the small print of a long receipt legible. These options also re-encode HEIC as JPEG.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2000,
  maxHeight: 2000,
  quality: 0.7,
};

const STATUSES_BY_ERROR_CODE = {
  permission: 'denied',
  camera_unavailable: 'unavailable',
};

function launchPicker(source) {
  return source === 'camera'
    ? launchCamera({...PICKER_OPTIONS, presentationStyle: 'fullScreen'})
    : launchImageLibrary(PICKER_OPTIONS);
}

/**
 * Opens `source`, 'camera' or 'library'. Resolves to `{status: 'picked', path}` with a temporary file,
 * or to `{status}` with 'cancelled', 'cancelledOrDenied', 'denied', 'unavailable' or 'failed'.
 */
async function pickImage(source) {
  const {didCancel, errorCode, assets} = await launchPicker(source);
  if (didCancel) {
    // Without permission, iOS shows a black camera, and the library reports only the cancel that follows.
    const mayBeDenied = source === 'camera' && Platform.OS === 'ios';
    return {status: mayBeDenied ? 'cancelledOrDenied' : 'cancelled'};
  }
  if (errorCode) {
    return {status: STATUSES_BY_ERROR_CODE[errorCode] ?? 'failed'};
  }
  return {
    status: 'picked',
    path: decodeURIComponent(assets[0].uri.replace('file://', '')),
  };
}

export const imagePicker = {pickImage};
