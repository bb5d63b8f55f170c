/** The sections above the line table. See `paginateSections` for a section's shape. */
import zip from 'lodash/zip';
import {getHeadlineAmount} from '~domain/documentTotals';
import {formatYen} from '~domain/money';
import {html} from './markup';
import {CONTENT_WIDTH, HEIGHTS, renderTextLines, WIDTHS} from './pageLayout';

const BLANK_LINE = html`<p></p>`;

function renderFact({label, value}) {
  return html`<div class="columns">
    <span class="label">${label}</span> <span>${value}</span>
  </div>`;
}

/** A number that is too long for its row continues on rows without a label. */
function listFacts({document, t, formatDate}) {
  const {type, number, issueDate, transactionDate} = document;
  const numberFacts = renderTextLines(number, WIDTHS.number).map(
    (value, index) => ({
      label: index === 0 ? t(`documents.pdf.number.${type}`) : '',
      value,
    }),
  );
  return [
    ...numberFacts,
    {label: t('documents.issueDate'), value: formatDate(issueDate, 'long')},
    transactionDate && {
      label: t(`documents.transactionDate.${type}`),
      value: formatDate(transactionDate, 'long'),
    },
  ].filter(Boolean);
}

/** The title, the recipient's name, the number and the dates. */
export function buildIdentitySection(context) {
  const {document, t} = context;
  const {name, honorific} = document.recipient;
  const nameLines = renderTextLines(
    document.language === 'ja' ? `${name} ${honorific}` : name,
    WIDTHS.recipient,
    'recipientName',
  );
  const facts = listFacts(context);
  const columnsHeight = Math.max(
    nameLines.length * HEIGHTS.recipientNameLine,
    facts.length * HEIGHTS.textLine,
  );
  const markup = html`<h1>${t(`documents.types.${document.type}`)}</h1>
    <div class="columns identity">
      <div class="left">${nameLines}</div>
      <div class="right">${facts.map(renderFact)}</div>
    </div>`;
  return {
    frameHeight: 0,
    renderFrame: rows => rows,
    rows: [{height: HEIGHTS.title + columnsHeight, markup}],
  };
}

function listRecipientLines(recipient, t) {
  const texts = [
    recipient.contactName && t('documents.pdf.contactName', recipient),
    recipient.address,
  ];
  return texts.flatMap(text => renderTextLines(text, WIDTHS.recipient));
}

function listIssuerLines(issuer, t) {
  const texts = [
    issuer.ownerName,
    issuer.address,
    issuer.registrationNumber && t('documents.pdf.registrationNumber', issuer),
  ];
  return [
    BLANK_LINE,
    ...renderTextLines(issuer.businessName, WIDTHS.issuer, 'issuerName'),
    ...texts.flatMap(text => renderTextLines(text, WIDTHS.issuer)),
  ];
}

/** Both parties' details. A row's markup is one line of each, so that long addresses can continue on the next page. */
export function buildPartiesSection({document, t}) {
  const linePairs = zip(
    listRecipientLines(document.recipient, t),
    listIssuerLines(document.issuer, t),
  );
  return {
    frameHeight: HEIGHTS.smallGap,
    renderFrame: pairs => html`<div class="columns parties">
      <div class="left">${pairs.map(([line = '']) => line)}</div>
      <div class="right">${pairs.map(([, line = '']) => line)}</div>
    </div>`,
    rows: linePairs.map(markup => ({height: HEIGHTS.textLine, markup})),
  };
}

/** The subject, the greeting, the amount and the due date. */
export function buildSummarySection({document, t, formatDate}) {
  const {type, subject, dueDate} = document;
  const textLines = [
    ...renderTextLines(
      subject && t('documents.pdf.subject', {subject}),
      CONTENT_WIDTH,
      'subject',
    ),
    ...renderTextLines(t(`documents.pdf.greeting.${type}`), CONTENT_WIDTH),
  ];
  const dueDateMarkup = dueDate
    ? html`<div class="columns right">
        <span class="label">${t(`documents.pdf.dueDate.${type}`)}</span>
        <strong>${formatDate(dueDate, 'long')}</strong>
      </div>`
    : '';
  const markup = html`${textLines}
    <div class="columns summary">
      <div class="columns left">
        <span>${t(`documents.pdf.headlineAmount.${type}`)}</span>
        <strong>${formatYen(getHeadlineAmount(document))}</strong>
      </div>
      ${dueDateMarkup}
    </div>`;
  const height =
    textLines.length * HEIGHTS.textLine + HEIGHTS.smallGap + HEIGHTS.amountDue;
  return {
    frameHeight: HEIGHTS.sectionGap,
    renderFrame: rows => html`<section>${rows}</section>`,
    rows: [{height, markup}],
  };
}
