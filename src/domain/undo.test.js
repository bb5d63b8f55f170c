import {buildExpense} from '~dev/datasets/recordBuilders';
import {buildUndoBatch, buildUndoPatches} from './undo';

const NOW = 1000;
const expense = buildExpense();

test('undoing a creation deletes the record', () => {
  const patches = buildUndoPatches({expense: []}, {expense: [expense]}, NOW);

  expect(buildUndoBatch({expense: [expense]}, patches)).toEqual({
    expense: [{...expense, deletedAt: NOW}],
  });
});

test('a record that was purged meanwhile is not undeleted', () => {
  const patches = buildUndoPatches(
    {expense: [expense]},
    {expense: [{...expense, deletedAt: NOW}]},
    NOW,
  );
  const tombstone = {
    id: expense.id,
    updatedAt: NOW,
    deletedAt: NOW,
    isPurged: true,
  };

  expect(buildUndoBatch({expense: [tombstone]}, patches)).toEqual({
    expense: [],
  });
});
