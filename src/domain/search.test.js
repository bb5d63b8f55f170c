import {createSearchIndex, searchItems} from './search';

const searchIndex = createSearchIndex(
  ['Aoba Design ロゴ制作', 'Kumo Media 記事'],
  text => text,
);

test.each(['aoba', 'ＡＯＢＡ', 'ﾛｺﾞ', 'ろご', '制作　design', ' design '])(
  '%j finds the matching item',
  query => {
    expect(searchItems(searchIndex, query)).toEqual(['Aoba Design ロゴ制作']);
  },
);

test('every word of the query must match the same item', () => {
  expect(searchItems(searchIndex, 'aoba 記事')).toEqual([]);
});

test('regular expression characters are plain text', () => {
  expect(searchItems(searchIndex, '.*')).toEqual([]);
});
