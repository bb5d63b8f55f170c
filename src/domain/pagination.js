/**
 * A section is `{frameHeight, rows}`, and a row is `{height, reservedHeight?}`. `frameHeight` is the heading and
 * spacing that the section takes on each of its pages. `reservedHeight` must also fit below the row,
 * which keeps the row on one page with what follows it.
 */
import sumBy from 'lodash/sumBy';

export function getSectionHeight({frameHeight, rows}) {
  return frameHeight + sumBy(rows, 'height');
}

/** Returns pages of at most `pageHeight`. A page is an array of sections, each with the whole rows that it has there. */
export function paginateSections(sections, pageHeight) {
  const pages = [[]];
  let freeHeight = pageHeight;

  for (const section of sections) {
    let pageRows = [];
    for (const row of section.rows) {
      const frameHeight = pageRows.length === 0 ? section.frameHeight : 0;
      if (frameHeight + row.height + (row.reservedHeight ?? 0) > freeHeight) {
        pages.push([]);
        freeHeight = pageHeight;
        pageRows = [];
      }
      if (pageRows.length === 0) {
        pages.at(-1).push({...section, rows: pageRows});
        freeHeight -= section.frameHeight;
      }
      pageRows.push(row);
      freeHeight -= row.height;
    }
  }
  return pages;
}
