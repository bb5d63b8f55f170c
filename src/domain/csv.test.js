import fc from 'fast-check';
import Papa from 'papaparse';
import {formatCsv} from './csv';

function readBackCell(value) {
  const text = formatCsv([{value, end: 'end'}]);
  return Papa.parse(text, {delimiter: ',', newline: '\r\n'}).data[1][0];
}

test('a file has one byte order mark, a header, and CRLF after each row', () => {
  expect(formatCsv([{memo: '打合せ'}, {memo: '交通費'}])).toBe(
    '\uFEFFmemo\r\n打合せ\r\n交通費\r\n',
  );
});

test.each([
  '=1+1',
  '+81 3 1234',
  '-500',
  '@SUM(A1)',
  '＝1+1',
  '  =1+1',
  '\t=1+1',
  '=1+1\nsecond line',
])('text %j does not run as a formula', text => {
  expect(readBackCell(text)).toBe(`'${text}`);
});

test('a negative number stays a number', () => {
  expect(formatCsv([{amount: -500}])).toBe('\uFEFFamount\r\n-500\r\n');
});

test('a missing value is an empty cell', () => {
  expect(readBackCell(null)).toBe('');
});

test('text with commas, quotes and line breaks reads back unchanged', () => {
  const character = fc.constantFrom(',', '"', '\r', '\n', ' ', '=', '𠮷');

  fc.assert(
    fc.property(fc.string({unit: character}), suffix => {
      expect(readBackCell(`memo${suffix}`)).toBe(`memo${suffix}`);
    }),
    {seed: 1},
  );
});
