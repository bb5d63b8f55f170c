import fc from 'fast-check';
import {
  calculateTax,
  calculateWithholding,
  formatYen,
  MAX_YEN,
  parseYen,
} from './money';

describe('parseYen', () => {
  test.each([
    ['12000', 12000],
    ['１２，０００', 12000],
    ['¥12,000', 12000],
    ['￥１２０００', 12000],
    ['12,000円', 12000],
    ['　12 000 ', 12000],
    ['１２、０００', 12000],
    ['\\12,000', 12000],
    ['12000.00', 12000],
    ['0', 0],
    ['-0', 0],
    ['−500', -500],
    ['ー５００', -500],
    ['ｰ500', -500],
    ['▲500', -500],
  ])('reads %j as %d', (text, expectedAmount) => {
    expect(parseYen(text)).toBe(expectedAmount);
  });

  test.each([
    '',
    ' ',
    '円',
    'abc',
    '12万',
    '1.5',
    '1,5',
    '1e3',
    '0x10',
    '1-2',
    '9'.repeat(20),
  ])('returns null for %j', text => {
    expect(parseYen(text)).toBeNull();
  });

  test('reads back every formatted amount', () => {
    fc.assert(
      fc.property(fc.integer({min: -MAX_YEN, max: MAX_YEN}), amount => {
        expect(parseYen(formatYen(amount))).toBe(amount);
      }),
    );
  });
});

test.each([
  [0, '¥0'],
  [999, '¥999'],
  [1000, '¥1,000'],
  [-42000, '-¥42,000'],
  [MAX_YEN, '¥999,999,999'],
])('formats %d as %s', (amount, expectedText) => {
  expect(formatYen(amount)).toBe(expectedText);
});

test.each([
  [12345, 10, 1234],
  [12345, 8, 987],
  [12345, 0, 0],
  [MAX_YEN, 10, 99999999],
])('tax on ¥%d at %d percent is ¥%d', (amount, taxRate, expectedTax) => {
  expect(calculateTax(amount, taxRate)).toBe(expectedTax);
});

test.each([
  [0, 0],
  [9999, 1020],
  [100000, 10210],
  [1000000, 102100],
  [1000004, 102100],
  [1500000, 204200],
  [-1000, 0],
])('withholding on ¥%d is ¥%d', (amount, expectedWithholding) => {
  expect(calculateWithholding(amount)).toBe(expectedWithholding);
});
