import {PALETTES} from '~theme/palettes';
import {trustMarkup} from './markup';
import {
  CELL_PADDING,
  FONT_SIZES,
  HEIGHTS,
  PAGE_HEIGHT,
  PAGE_MARGIN,
  PAGE_WIDTH,
  WIDTHS,
} from './pageLayout';

const colors = PALETTES.light;
const {horizontal: paddingX, vertical: paddingY} = CELL_PADDING;

/** Only system fonts are available. Where an element has a border, its padding is 1 px less, so its height is unchanged. */
export const STYLE_SHEET = trustMarkup(`
@page { margin: 0; }
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
body {
  width: ${PAGE_WIDTH}px;
  color: black;
  font: ${FONT_SIZES.body}px/${
  HEIGHTS.textLine
}px "Helvetica Neue", Arial, "Hiragino Sans", "Noto Sans CJK JP", sans-serif;
  -webkit-text-size-adjust: none;
}
p { height: ${HEIGHTS.textLine}px; white-space: pre; }

.page {
  position: relative;
  height: ${PAGE_HEIGHT}px;
  padding: ${PAGE_MARGIN}px;
  overflow: hidden;
  background: ${colors.surface};
  white-space: nowrap;
}
.page + .page { page-break-before: always; }
.page header, .page footer {
  position: absolute;
  left: ${PAGE_MARGIN}px;
  right: ${PAGE_MARGIN}px;
  color: ${colors.secondaryText};
  font-size: 11px;
}
.page header { top: 34px; }
.page footer { bottom: 32px; text-align: center; }
.voidStamp {
  position: absolute;
  top: 22px;
  right: ${PAGE_MARGIN}px;
  padding: 4px 16px;
  border: 2px solid;
  border-radius: 4px;
  color: ${colors.danger};
  font-size: 18px;
  letter-spacing: 0.15em;
}

section { padding-top: ${HEIGHTS.sectionGap}px; }
.columns {
  display: flex;
  justify-content: space-between;
  align-items: flex-start;
}
.left { flex: none; width: ${WIDTHS.recipient}px; }
.right { flex: none; width: ${WIDTHS.issuer}px; }
.label { color: ${colors.secondaryText}; }

h1 {
  height: ${HEIGHTS.title}px;
  color: ${colors.primary};
  font-size: 28px;
  line-height: 44px;
  letter-spacing: 0.2em;
  text-indent: 0.2em;
  text-align: center;
  text-transform: uppercase;
}
h1:lang(ja) { letter-spacing: 0.6em; text-indent: 0.6em; }
.identity { align-items: flex-end; }
.identity .left {
  border-bottom: 1px solid ${colors.primary};
  margin-bottom: -1px;
}
.recipientName {
  height: ${HEIGHTS.recipientNameLine}px;
  font-size: ${FONT_SIZES.recipientName}px;
  font-weight: bold;
}
.issuerName { font-size: ${FONT_SIZES.issuerName}px; font-weight: bold; }
.subject { font-size: ${FONT_SIZES.subject}px; font-weight: bold; }
.parties { padding-top: ${HEIGHTS.smallGap}px; }

.summary {
  height: ${HEIGHTS.amountDue}px;
  margin-top: ${HEIGHTS.smallGap}px;
}
.summary > div {
  height: 100%;
  padding: 0 16px;
  align-items: center;
  font-size: 13px;
}
.summary .left {
  border-bottom: 2px solid;
  background: ${colors.highlight};
  color: ${colors.primary};
  font-weight: bold;
}
.summary .left strong { font-size: 26px; }
.summary .right { padding: 0; border-bottom: 2px solid ${colors.muted}; }
.summary .right strong { font-size: 15px; }

table { border-spacing: 0; table-layout: fixed; }
th, td {
  height: ${HEIGHTS.cell}px;
  padding: ${paddingY}px ${paddingX}px ${paddingY - 1}px;
  border-bottom: 1px solid ${colors.muted};
  text-align: right;
  vertical-align: top;
}
th:first-child, td:first-child { text-align: left; }
.lines { width: 100%; }
.lines th {
  border-color: ${colors.primary};
  background: ${colors.primary};
  color: ${colors.onPrimary};
  font-size: 11px;
}
.lines .description { width: ${WIDTHS.description}px; }
.lines .quantity { width: 84px; }
.lines .taxRate { width: 52px; }
.lines tbody tr:nth-child(even) { background: ${colors.background}; }
.rates { width: 100%; font-size: 11px; }
.rates th { color: ${colors.secondaryText}; font-weight: normal; }
.footnote {
  height: ${HEIGHTS.cell}px;
  padding: ${paddingY}px ${paddingX}px;
  font-size: 11px;
}
.totals tr:last-child td {
  border-color: ${colors.primary};
  background: ${colors.highlight};
  color: ${colors.primary};
  font-size: 14px;
  font-weight: bold;
}

.textBox { display: flex; border: 1px solid ${colors.muted}; }
.textBox > * { padding: ${HEIGHTS.smallGap - 1}px ${paddingX - 1}px; }
.textBox h2 {
  flex: none;
  width: ${WIDTHS.boxHeading}px;
  background: ${colors.highlight};
  color: ${colors.primary};
  font-size: inherit;
}
`);
