import Papa from 'papaparse';

// Without it, Japanese Excel reads the file as Shift_JIS.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
// Papa's own pattern misses multi-line text, leading spaces, and the full-width signs that Japanese Excel accepts.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/**
 * Returns the content of a CSV file with `rows`, objects whose keys are the header. A nullish value is an empty cell.
 * A string that a spreadsheet would evaluate gets a leading apostrophe; a negative number does not.
 */
export function formatCsv(rows) {
  const text = Papa.unparse(rows, {
    newline: LINE_BREAK,
    escapeFormulae: FORMULA_START,
  });
  return BYTE_ORDER_MARK + text + LINE_BREAK;
}
