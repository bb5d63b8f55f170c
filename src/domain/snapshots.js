import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import {isLiveRecord} from './records';

export const MAX_SNAPSHOT_COUNT = 10;

export const SNAPSHOT_REASONS = [
  'daily',
  'manual',
  'before_restore',
  'before_sync',
];

/** Returns the number of live records of each type. */
export function countLiveRecords(collections) {
  return mapValues(collections, records => records.filter(isLiveRecord).length);
}

export function hasLiveRecords(collections) {
  return Object.values(collections).some(records => records.some(isLiveRecord));
}

/**
 * Splits `summaries`, which are newest first, into `{kept, pruned}`. Damaged snapshots are pruned first,
 * so that none displaces a whole one, and then the oldest. The one with `protectedId` is always kept.
 */
export function partitionByRetention(summaries, protectedId = null) {
  const oldestFirst = summaries.filter(({id}) => id !== protectedId).reverse();
  const [damaged, others] = partition(oldestFirst, {errorCode: 'damaged'});
  const excessCount = Math.max(0, summaries.length - MAX_SNAPSHOT_COUNT);
  const pruned = [...damaged, ...others].slice(0, excessCount);
  return {kept: summaries.filter(summary => !pruned.includes(summary)), pruned};
}
