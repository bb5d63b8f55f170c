import {createId} from '~services/createRecord';
import {createObservableState} from './observableState';
import receiptPhoto from './receiptPhoto.json';

/** Stands in for the camera and photo library. Each pick ends with the state's `status`; the photo is a drawn receipt. */
export function createFakeImagePicker(fileSystem) {
  const state = createObservableState({status: 'picked', lastSource: null});

  async function pickImage(source) {
    state.update({lastSource: source});
    const {status} = state.getValue();
    if (status !== 'picked') {
      return {status};
    }
    const path = `${fileSystem.cacheDirectory}/${createId()}.jpg`;
    // On iOS, the library returns the path even if it could not write the file.
    if (!fileSystem.state.getValue().isDiskFull) {
      await fileSystem.writeBase64(path, receiptPhoto.base64);
    }
    return {status, path};
  }

  return {state, pickImage};
}
