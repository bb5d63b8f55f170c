import {selectCanStartOperation} from '~redux/selectors/cloudSelectors';
import {
  finishOperation,
  setOperationProgress,
  startOperation,
} from '~redux/slices/cloudSlice';
import {createCloudApi} from '~services/cloud/cloudApi';
import {CloudError} from '~services/cloud/CloudError';
import {classifyError} from '~services/snapshots/SnapshotError';

async function getFailureReason(fileSystem, error) {
  if (error instanceof CloudError) {
    return error.reason;
  }
  const {code} = await classifyError(fileSystem, error, 'writeFailed');
  return code === 'diskFull' ? 'diskFull' : 'failed';
}

/**
 * Runs `performOperation({api, reportProgress})` as the cloud operation `name`, unless that cannot start now.
 * Resolves to its outcome: 'succeeded', 'skipped', or the reason that it failed.
 */
export function runCloudOperation({name, isInteractive}, performOperation) {
  return async (dispatch, getState, services) => {
    if (!selectCanStartOperation(getState(), name)) {
      return 'skipped';
    }
    dispatch(startOperation(name));
    let failure = null;
    try {
      await performOperation({
        api: createCloudApi(services, {isInteractive}),
        reportProgress: progress =>
          dispatch(setOperationProgress({name, progress})),
      });
    } catch (error) {
      failure = await getFailureReason(services.fileSystem, error);
    }
    dispatch(finishOperation({name, failure}));
    return failure ?? 'succeeded';
  };
}
