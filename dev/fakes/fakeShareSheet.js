import {toByteArray} from 'base64-js';
import {createObservableState} from './observableState';

/** Records the last shared file as `sharedFile: {name, mimeType, text}`. `text` keeps a byte order mark. */
export function createFakeShareSheet(fileSystem) {
  const state = createObservableState({sharedFile: null});

  async function shareFile({path, mimeType}) {
    if (!path.startsWith(`${fileSystem.cacheDirectory}/`)) {
      throw new Error(
        `Android cannot share "${path}", which is outside the cache directory`,
      );
    }
    const bytes = toByteArray(await fileSystem.readBase64(path));
    const text = new TextDecoder('utf-8', {ignoreBOM: true}).decode(bytes);
    state.update({sharedFile: {name: path.split('/').pop(), mimeType, text}});
  }

  return {state, shareFile};
}
