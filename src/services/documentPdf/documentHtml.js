import sumBy from 'lodash/sumBy';
import {calculateDocumentTotals} from '~domain/documentTotals';
import {getSectionHeight, paginateSections} from '~domain/pagination';
import {createFormatters} from '~translations/formatters';
import {i18n} from '~translations/i18n';
import {buildClosingSections} from './closingSections';
import {addBlankRows, buildLineSection} from './lineSection';
import {html} from './markup';
import {
  buildIdentitySection,
  buildPartiesSection,
  buildSummarySection,
} from './openingSections';
import {CONTENT_HEIGHT, PAGE_WIDTH} from './pageLayout';
import {STYLE_SHEET} from './styleSheet';

/** Besides its heights, each section has `renderFrame(rowMarkups)`, and each of its rows has `markup`. */
function buildSections(context) {
  const openingSections = [
    buildIdentitySection(context),
    buildPartiesSection(context),
    buildSummarySection(context),
  ];
  const closingSections = buildClosingSections(context);
  const closingHeight = sumBy(closingSections, getSectionHeight);
  // The last line moves with the totals, so that no page shows totals without the table.
  const lineSection = buildLineSection(
    context,
    Math.min(closingHeight, CONTENT_HEIGHT / 2),
  );
  const freeHeight =
    CONTENT_HEIGHT -
    sumBy([...openingSections, lineSection], getSectionHeight) -
    closingHeight;
  return [
    ...openingSections,
    addBlankRows(lineSection, freeHeight),
    ...closingSections,
  ];
}

/** Returns the printable page for `document`, which must have its `issuer` and `recipient`, in the document's language. */
export function buildDocumentHtml(document) {
  const {language, type, number, status, issueDate, lines} = document;
  const t = i18n.getFixedT(language);
  const {formatDate} = createFormatters(language, issueDate);
  const totals = calculateDocumentTotals(lines);
  const pages = paginateSections(
    buildSections({document, totals, t, formatDate}),
    CONTENT_HEIGHT,
  );
  const title = `${t(`documents.types.${type}`)} ${number}`;
  const voidStamp =
    status === 'void'
      ? html`<strong class="voidStamp">${t('documents.pdf.void')}</strong>`
      : '';

  const renderPage = (sections, index) => html`<div class="page">
    <header>${index > 0 ? title : ''}</header>
    ${voidStamp}
    <article>
      ${sections.map(({renderFrame, rows}) =>
        renderFrame(rows.map(row => row.markup)),
      )}
    </article>
    <footer>${index + 1} / ${pages.length}</footer>
  </div>`;

  // The WebView has JavaScript and file access on, so the policy turns both off as a second guard after escaping.
  return html`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'" />
        <meta name="viewport" content="width=${PAGE_WIDTH}" />
        <title>${title}</title>
        <style>
          ${STYLE_SHEET}
        </style>
      </head>
      <body>
        ${pages.map(renderPage)}
      </body>
    </html>`.source;
}
