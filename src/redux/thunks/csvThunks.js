import memoize from 'lodash/memoize';
import {buildCsv} from '~domain/csvTables';
import {selectLanguage} from '~redux/selectors/languageSelectors';
import {
  selectClientsById,
  selectIssuedInvoicesByProjectId,
  selectProjectsById,
} from '~redux/selectors/recordSelectors';
import {selectCsvRecords} from '~redux/selectors/reportSelectors';
import {prepareExportPath} from '~services/exportFiles';
import {i18n} from '~translations/i18n';

/** Writes table `tableName` for `period` to a CSV file and opens the share sheet. Rejects if either step fails. */
export function exportCsv(tableName, period) {
  return async (dispatch, getState, {fileSystem, shareSheet}) => {
    const state = getState();
    const text = buildCsv(
      tableName,
      selectCsvRecords(state, tableName, period),
      {
        clientsById: selectClientsById(state),
        projectsById: selectProjectsById(state),
        issuedInvoicesByProjectId: selectIssuedInvoicesByProjectId(state),
        // Every row translates one of a few keys.
        t: memoize(i18n.getFixedT(selectLanguage(state))),
      },
    );
    const baseName = `shimebi-${tableName}-${period}`;
    const path = await prepareExportPath(fileSystem, baseName, 'csv');
    await fileSystem.writeText(path, text);
    await shareSheet.shareFile({path, mimeType: 'text/csv'});
  };
}
