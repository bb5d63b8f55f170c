import {extractText} from 'unpdf';

/** Removes what extraction does not preserve: white space, and the difference between a kanji and its radical form. */
export function normalizePdfText(text) {
  return text.normalize('NFKC').replace(/\s/g, '');
}

/**
 * Prints `html` in `page` at the paper size that the phone's renderer gets, and saves build/pdf/`name`.pdf.
 * Resolves to the normalized text of each page.
 */
export async function printPdf(page, html, name) {
  await page.setContent(html);
  const bytes = await page.pdf({
    path: `build/pdf/${name}.pdf`,
    width: `${595 / 72}in`,
    height: `${842 / 72}in`,
  });
  const {text: pageTexts} = await extractText(new Uint8Array(bytes));
  return pageTexts.map(normalizePdfText);
}
