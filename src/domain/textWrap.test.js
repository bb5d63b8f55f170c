import fc from 'fast-check';
import {wrapText} from './textWrap';

test('empty text has no lines', () => {
  expect(wrapText('', 10)).toEqual([]);
});

test('breaks Japanese between any two characters', () => {
  expect(wrapText('企画制作運用保守', 3)).toEqual(['企画制', '作運用', '保守']);
});

test('breaks English between words', () => {
  expect(wrapText('Landing page design', 7)).toEqual([
    'Landing page',
    'design',
  ]);
});

test('splits a word that is wider than a line', () => {
  expect(wrapText('WWWWW', 3)).toEqual(['WWW', 'WW']);
});

test('does not start a line with closing punctuation', () => {
  expect(wrapText('企画案。制作', 3)).toEqual(['企画', '案。制', '作']);
});

test('does not end a line with an opening bracket', () => {
  expect(wrapText('企画「案」', 3)).toEqual(['企画', '「案」']);
});

test('does not split the honorific', () => {
  expect(wrapText('青葉 御中', 4)).toEqual(['青葉', '御中']);
});

test('counts a surrogate pair as one character', () => {
  expect(wrapText('𠮷𠮷𠮷𠮷', 3)).toEqual(['𠮷𠮷𠮷', '𠮷']);
});

test('keeps typed line breaks and blank lines', () => {
  expect(wrapText('A\r\n\nB', 10)).toEqual(['A', '', 'B']);
});

test('loses no character but white space', () => {
  const removeWhiteSpace = text => text.replace(/\s/g, '');

  fc.assert(
    fc.property(
      fc.string({unit: 'grapheme', size: 'medium'}),
      fc.integer({min: 2, max: 60}),
      (text, maxWidth) => {
        expect(removeWhiteSpace(wrapText(text, maxWidth).join(''))).toBe(
          removeWhiteSpace(text),
        );
      },
    ),
  );
});
