import range from 'lodash/range';

const TARGET_INTERVAL_COUNT = 5;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

/** Returns the smallest whole step of 1, 2 or 5 times a power of ten that is at least `minStep`. */
function roundUpStep(minStep) {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minStep, 1)));
  return STEP_MULTIPLIERS.map(multiplier => multiplier * magnitude).find(
    step => step >= minStep,
  );
}

/**
 * Returns a linear axis `{ticks, getY}` of `height` points that spans zero and every one of `amounts`.
 * `ticks` are round amounts, ascending. `getY(amount)` is the distance from the top of the axis.
 */
export function createAmountScale(amounts, height) {
  const minAmount = Math.min(0, ...amounts);
  const maxAmount = Math.max(0, ...amounts);
  const step = roundUpStep((maxAmount - minAmount) / TARGET_INTERVAL_COUNT);
  const minTick = Math.floor(minAmount / step) * step;
  const maxTick = Math.max(Math.ceil(maxAmount / step) * step, minTick + step);
  return {
    ticks: range(minTick, maxTick + step, step),
    getY: amount => ((maxTick - amount) / (maxTick - minTick)) * height,
  };
}
