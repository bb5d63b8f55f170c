import mapValues from 'lodash/mapValues';
import {parseRecord} from '~domain/schemas/record';
import {DATASET_BUILDERS} from './index';

test.each(Object.keys(DATASET_BUILDERS))(
  'the %s dataset holds only valid records',
  name => {
    const collections = DATASET_BUILDERS[name]('2027-01-15', 'ja');

    const parsedCollections = mapValues(collections, (records, type) =>
      records.map(record => parseRecord(type, record)),
    );

    expect(parsedCollections).toEqual(collections);
  },
);

test('the large dataset has the record counts of five years', () => {
  const collections = DATASET_BUILDERS.large('2027-01-15', 'ja');

  expect(mapValues(collections, 'length')).toEqual({
    profile: 1,
    client: 50,
    project: 500,
    task: 2500,
    expense: 5000,
    document: 600,
  });
});
