import {paginateSections} from './pagination';

const PAGE_HEIGHT = 100;

function buildSection(frameHeight, rowHeights) {
  return {frameHeight, rows: rowHeights.map(height => ({height}))};
}

function listRowHeightsByPage(sections) {
  return paginateSections(sections, PAGE_HEIGHT).map(page =>
    page.flatMap(({rows}) => rows.map(row => row.height)),
  );
}

test('content of exactly the page height takes one page', () => {
  const sections = [buildSection(10, [40]), buildSection(10, [20, 20])];

  expect(listRowHeightsByPage(sections)).toEqual([[40, 20, 20]]);
});

test('a row that does not fit moves whole to the next page', () => {
  expect(listRowHeightsByPage([buildSection(0, [60, 41])])).toEqual([
    [60],
    [41],
  ]);
});

test('a section’s frame takes height on each of its pages', () => {
  expect(listRowHeightsByPage([buildSection(20, [80, 50, 40])])).toEqual([
    [80],
    [50],
    [40],
  ]);
});

test('a frame is not left on a page without a row', () => {
  const sections = [buildSection(0, [70]), buildSection(20, [20])];

  const [firstPage] = paginateSections(sections, PAGE_HEIGHT);

  expect(firstPage).toHaveLength(1);
});

test('a row moves to the next page if its reserved height does not fit', () => {
  const table = {
    frameHeight: 0,
    rows: [{height: 60}, {height: 20, reservedHeight: 30}],
  };

  expect(listRowHeightsByPage([table, buildSection(0, [30])])).toEqual([
    [60],
    [20, 30],
  ]);
});
