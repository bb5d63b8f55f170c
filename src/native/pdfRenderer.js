import {Mutex} from 'async-mutex';
import {generatePDF} from 'react-native-html-to-pdf';
import {PALETTES} from '~theme/palettes';

// The library's defaults are US Letter and, on iOS, a beige page with 10 points of padding.
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  padding: 0,
  bgColor: PALETTES.light.surface,
  shouldPrintBackgrounds: true,
};

// The library has one WebView: a concurrent call rejects on Android and leaves the first unsettled on iOS.
const webViewMutex = new Mutex();

export const pdfRenderer = {
  /** Prints `html` on A4 without margins. Resolves to the path of a temporary file. */
  async renderPdf(html) {
    const {filePath} = await webViewMutex.runExclusive(() =>
      generatePDF({html, ...PAGE_OPTIONS}),
    );
    return filePath;
  },
};
