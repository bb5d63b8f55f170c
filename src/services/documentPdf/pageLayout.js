/**
 * The page's dimensions in CSS pixels. Every element has a fixed height,
 * so the page breaks are computed before the WebView lays anything out.
 */
import {wrapText} from '~domain/textWrap';
import {html} from './markup';

// Chromium prints A4 at 793 × 1122 px, and WebKit shrinks a page of this width to the same scale.
export const PAGE_WIDTH = 793;
// Just under A4, so that rounding adds no blank page, and pages stay aligned even if a break is ignored.
export const PAGE_HEIGHT = 1118;
export const PAGE_MARGIN = 56;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const CONTENT_HEIGHT = 996;

export const FONT_SIZES = {
  body: 12,
  subject: 14,
  issuerName: 14,
  recipientName: 18,
};
export const CELL_PADDING = {horizontal: 10, vertical: 5};
export const WIDTHS = {
  recipient: 380,
  issuer: 260,
  number: 180,
  description: 333,
  boxHeading: 104,
};
export const HEIGHTS = {
  textLine: 18,
  recipientNameLine: 28,
  title: 64,
  amountDue: 56,
  cell: 28,
  smallGap: 10,
  sectionGap: 18,
};

/** Returns one element of class `className` for each line of `text` at `width` pixels. */
export function renderTextLines(text, width, className = 'body') {
  return wrapText(text, width / FONT_SIZES[className]).map(
    line => html`<p class="${className}">${line}</p>`,
  );
}
