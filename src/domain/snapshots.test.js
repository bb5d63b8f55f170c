import rangeRight from 'lodash/rangeRight';
import {partitionByRetention} from './snapshots';

/** Returns summaries with ids from `count` down to 1. */
function buildSummaries(count, errorCodesById = {}) {
  return rangeRight(1, count + 1).map(id => ({
    id,
    errorCode: errorCodesById[id] ?? null,
  }));
}

function listPrunedIds(summaries, protectedId) {
  return partitionByRetention(summaries, protectedId).pruned.map(({id}) => id);
}

test('prunes nothing up to ten snapshots, not even a damaged one', () => {
  expect(listPrunedIds(buildSummaries(10, {4: 'damaged'}))).toEqual([]);
});

test('prunes the oldest beyond ten', () => {
  expect(listPrunedIds(buildSummaries(12))).toEqual([1, 2]);
});

test('keeps the others newest first', () => {
  const summaries = buildSummaries(11);

  expect(partitionByRetention(summaries).kept).toEqual(summaries.slice(0, 10));
});

test('prunes a damaged snapshot before an older whole one', () => {
  expect(listPrunedIds(buildSummaries(11, {7: 'damaged'}))).toEqual([7]);
});

test.each(['unreadable', 'newerVersion', 'diskFull'])(
  'prunes a snapshot marked %s only by its age',
  errorCode => {
    expect(listPrunedIds(buildSummaries(11, {7: errorCode}))).toEqual([1]);
  },
);

test('prunes the next oldest in place of a protected snapshot', () => {
  expect(listPrunedIds(buildSummaries(11), 1)).toEqual([2]);
});
