import times from 'lodash/times';
import {calculateLineTotal, REDUCED_TAX_RATE} from '~domain/documentTotals';
import {formatYen} from '~domain/money';
import {html} from './markup';
import {CELL_PADDING, HEIGHTS, renderTextLines, WIDTHS} from './pageLayout';

const COLUMNS = ['description', 'quantity', 'unitPrice', 'taxRate', 'amount'];

const MIN_ROW_COUNT = 10;

const BLANK_ROW = {
  height: HEIGHTS.cell,
  markup: html`<tr>
    <td colspan="${COLUMNS.length}"></td>
  </tr>`,
};

function buildLineRow(line) {
  const descriptionLines = renderTextLines(
    line.taxRate === REDUCED_TAX_RATE
      ? `${line.description} ※`
      : line.description,
    WIDTHS.description - 2 * CELL_PADDING.horizontal,
  );
  return {
    height:
      descriptionLines.length * HEIGHTS.textLine + 2 * CELL_PADDING.vertical,
    markup: html`<tr>
      <td>${descriptionLines}</td>
      <td>${line.quantity}</td>
      <td>${formatYen(line.unitPrice)}</td>
      <td>${line.taxRate}%</td>
      <td>${formatYen(calculateLineTotal(line))}</td>
    </tr>`,
  };
}

/** The line table. Its last row stays on one page with the `reservedHeight` pixels after it. */
export function buildLineSection({document, t}, reservedHeight) {
  const headings = COLUMNS.map(
    column =>
      html`<th class="${column}">${t(`documents.pdf.columns.${column}`)}</th>`,
  );
  return {
    frameHeight: HEIGHTS.sectionGap + HEIGHTS.cell,
    renderFrame: rows => html`<section>
      <table class="lines">
        <thead>
          <tr>
            ${headings}
          </tr>
        </thead>
        <tbody>
          ${rows}
        </tbody>
      </table>
    </section>`,
    rows: document.lines.map((line, index, lines) => ({
      ...buildLineRow(line),
      reservedHeight: index === lines.length - 1 ? reservedHeight : 0,
    })),
  };
}

/** Returns `lineSection` with blank rows up to MIN_ROW_COUNT, as on a printed form, as far as they fit in `freeHeight`. */
export function addBlankRows(lineSection, freeHeight) {
  const blankRowCount = Math.min(
    MIN_ROW_COUNT - lineSection.rows.length,
    Math.floor(freeHeight / BLANK_ROW.height),
  );
  return {
    ...lineSection,
    rows: [...lineSection.rows, ...times(blankRowCount, () => BLANK_ROW)],
  };
}
