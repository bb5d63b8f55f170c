import {applyBatch, findRecord} from './records';

const collections = {task: [{id: 'a'}, {id: 'b'}]};

test('an edited record keeps its index and a new one is appended', () => {
  const {task} = applyBatch(collections, {
    task: [{id: 'c'}, {id: 'a', done: true}],
  });

  expect(task).toEqual([{id: 'a', done: true}, {id: 'b'}, {id: 'c'}]);
});

test('a new id that a batch repeats is stored once, in its last version', () => {
  const {task} = applyBatch(collections, {
    task: [{id: 'c'}, {id: 'c', done: true}],
  });

  expect(task.slice(2)).toEqual([{id: 'c', done: true}]);
});

test('two batches applied to the same collection do not affect each other', () => {
  applyBatch(collections, {task: [{id: 'c'}]});

  const {task} = applyBatch(collections, {task: [{id: 'd'}]});

  expect(findRecord(task, 'c')).toBeUndefined();
});
