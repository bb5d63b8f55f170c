import {formatCompactAmount} from './compactAmount';

test.each([
  [0, '0', '0'],
  [5000, '5k', '5000'],
  [-400000, '-400k', '-40万'],
  [1500000, '1.5M', '150万'],
  [2000000000, '2B', '20億'],
])(
  '%i yen is %s in English and %s in Japanese',
  (amount, english, japanese) => {
    expect(formatCompactAmount(amount, 'en')).toBe(english);
    expect(formatCompactAmount(amount, 'ja')).toBe(japanese);
  },
);
