import {createObservableState} from './observableState';

/** Keeps the shared file's text as `json`, and counts the reloads that the system is asked for. */
export function createFakeWidget() {
  const state = createObservableState({
    json: null,
    reloadCount: 0,
    isWriteFailing: false,
  });

  async function writeWidgetFile(json) {
    const {isWriteFailing, reloadCount} = state.getValue();
    if (isWriteFailing) {
      throw Object.assign(new Error('Could not write widget.json'), {
        code: 'write_failed',
      });
    }
    state.update({json, reloadCount: reloadCount + 1});
  }

  return {
    state,
    readWidgetFile: async () => state.getValue().json,
    writeWidgetFile,
  };
}
