/** The sections below the line table. See `paginateSections` for a section's shape. */
import {REDUCED_TAX_RATE} from '~domain/documentTotals';
import {formatYen} from '~domain/money';
import {listTotalRows} from '~translations/documentText';
import {html} from './markup';
import {
  CELL_PADDING,
  CONTENT_WIDTH,
  HEIGHTS,
  renderTextLines,
  WIDTHS,
} from './pageLayout';

const MAX_UNSPLIT_LINE_COUNT = 8;

function renderAmountRow(label, ...amounts) {
  return html`<tr>
    <td>${label}</td>
    ${amounts.map(amount => html`<td>${formatYen(amount)}</td>`)}
  </tr>`;
}

function listRateRows({totals, t}) {
  const headingRow = html`<tr>
    <th>${t('documents.pdf.rateBreakdown')}</th>
    <th>${t('documents.lines.amount')}</th>
    <th>${t('documents.pdf.tax')}</th>
  </tr>`;
  const rows = totals.rateTotals.map(({taxRate, subtotal, tax}) =>
    renderAmountRow(t(`documents.pdf.rates.${taxRate}`), subtotal, tax),
  );
  return [headingRow, ...rows];
}

function buildTotalsSection(context) {
  const {document, totals, t} = context;
  const rateRows = listRateRows(context);
  const totalRows = listTotalRows(totals, document.type, t).map(
    ({label, amount}) => renderAmountRow(label, amount),
  );
  const footnotes = totals.rateTotals
    .filter(({taxRate}) => taxRate === REDUCED_TAX_RATE)
    .map(() => html`<p class="footnote">${t('documents.pdf.reducedRate')}</p>`);
  const rowCount = Math.max(
    rateRows.length + footnotes.length,
    totalRows.length,
  );
  const markup = html`<div class="left">
      <table class="rates">
        ${rateRows}
      </table>
      ${footnotes}
    </div>
    <table class="right totals">
      ${totalRows}
    </table>`;
  return {
    frameHeight: HEIGHTS.sectionGap,
    renderFrame: rows => html`<section class="columns">${rows}</section>`,
    rows: [{height: rowCount * HEIGHTS.cell, markup}],
  };
}

/** A heading over a box of `text`. Its first MAX_UNSPLIT_LINE_COUNT lines stay on one page. */
function buildTextSection({heading, text}) {
  const lines = renderTextLines(
    text,
    CONTENT_WIDTH - WIDTHS.boxHeading - 2 * CELL_PADDING.horizontal,
  );
  const unsplitLineCount = Math.min(lines.length, MAX_UNSPLIT_LINE_COUNT);
  return {
    frameHeight: HEIGHTS.sectionGap + 2 * HEIGHTS.smallGap,
    renderFrame: rows => html`<section>
      <div class="textBox">
        <h2>${heading}</h2>
        <div>${rows}</div>
      </div>
    </section>`,
    rows: lines.map((markup, index) => ({
      height: HEIGHTS.textLine,
      reservedHeight:
        index === 0 ? (unsplitLineCount - 1) * HEIGHTS.textLine : 0,
      markup,
    })),
  };
}

/** Returns the totals, then an invoice's bank details and the note, where they are not empty. */
export function buildClosingSections(context) {
  const {document, t} = context;
  const textBoxes = [
    {
      heading: t('documents.pdf.bankDetails'),
      text: document.type === 'invoice' ? document.issuer.bankDetails : '',
    },
    {heading: t('documents.note'), text: document.notes},
  ];
  return [
    buildTotalsSection(context),
    ...textBoxes.filter(({text}) => text !== '').map(buildTextSection),
  ];
}
