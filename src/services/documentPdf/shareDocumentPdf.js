import {prepareExportPath} from '~services/exportFiles';
import {i18n} from '~translations/i18n';
import {buildDocumentHtml} from './documentHtml';

/** Prints `document`, which must have its `issuer` and `recipient`, and opens the PDF in the share sheet. */
export async function shareDocumentPdf(
  {fileSystem, pdfRenderer, shareSheet},
  document,
) {
  const {type, number, language, recipient} = document;
  const typeName = i18n.t(`documents.types.${type}`, {lng: language});
  const path = await prepareExportPath(
    fileSystem,
    `${typeName}_${number}_${recipient.name}`,
    'pdf',
  );
  const temporaryPath = await pdfRenderer.renderPdf(
    buildDocumentHtml(document),
  );
  await fileSystem.moveFile(temporaryPath, path);
  await shareSheet.shareFile({path, mimeType: 'application/pdf'});
}
