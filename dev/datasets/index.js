import {createEmptyCollections} from '~domain/records';
import {buildExtremeDataset} from './extremeDataset';
import {buildGeneratedDataset, DATASET_SIZES} from './generatedDataset';
import {buildSampleDataset} from './sampleDataset';

/** Each builder takes `(today, language)` and returns collections. */
export const DATASET_BUILDERS = {
  empty: createEmptyCollections,
  sample: buildSampleDataset,
  large: (today, language) =>
    buildGeneratedDataset({size: DATASET_SIZES.fiveYears, today, language}),
  extreme: buildExtremeDataset,
};
