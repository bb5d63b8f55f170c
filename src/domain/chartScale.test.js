import fc from 'fast-check';
import {createAmountScale} from './chartScale';
import {MAX_YEN} from './money';

const HEIGHT = 100;

test.each([
  [
    [380000, 72000],
    [0, 100000, 200000, 300000, 400000],
  ],
  [
    [50000, -30000],
    [-40000, -20000, 0, 20000, 40000, 60000],
  ],
  [[1], [0, 1]],
  [[0], [0, 1]],
])('amounts %j get the ticks %j', (amounts, expectedTicks) => {
  expect(createAmountScale(amounts, HEIGHT).ticks).toEqual(expectedTicks);
});

test('the distance from the zero line is proportional to the amount, on both sides', () => {
  const {getY} = createAmountScale([300000, -100000], HEIGHT);

  expect([300000, 150000, 0, -100000].map(getY)).toEqual([0, 37.5, 75, 100]);
});

test('every amount lies within the axis', () => {
  const amount = fc.integer({min: -MAX_YEN * 100, max: MAX_YEN * 100});

  fc.assert(
    fc.property(fc.array(amount, {minLength: 1}), amounts => {
      const positions = amounts.map(createAmountScale(amounts, HEIGHT).getY);
      expect(Math.min(...positions)).toBeGreaterThanOrEqual(0);
      expect(Math.max(...positions)).toBeLessThanOrEqual(HEIGHT);
    }),
    {seed: 1},
  );
});
