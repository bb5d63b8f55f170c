import {createId} from '~services/createRecord';
import {createObservableState} from './observableState';

/** Writes the HTML itself as the "PDF", so that the preview can show the page and tests can read or print it. */
export function createFakePdfRenderer(fileSystem) {
  const state = createObservableState({isFailing: false});

  async function renderPdf(html) {
    if (state.getValue().isFailing) {
      throw new Error('PDF conversion timed out');
    }
    const path = `${fileSystem.cacheDirectory}/${createId()}.pdf`;
    // On iOS, the library ignores a failed write and resolves to a path without a file.
    if (!fileSystem.state.getValue().isDiskFull) {
      await fileSystem.writeText(path, html);
    }
    return path;
  }

  return {state, renderPdf};
}
