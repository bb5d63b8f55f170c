import {markDeleted} from '~domain/records';
import {selectClientProjects} from '~redux/selectors/clientSelectors';
import {createRecord} from '~services/createRecord';
import {commitRecords} from './recordThunks';

/** Saves form `values` onto `client`, or as a new client if `client` is undefined. */
export function saveClient(client, values) {
  return commitRecords({
    client: [client ? {...client, ...values} : createRecord(values)],
  });
}

/** Deletes `client` unless it has projects. */
export function deleteClient(client) {
  return (dispatch, getState) => {
    const hasProjects = selectClientProjects(getState(), client.id).length > 0;
    return dispatch(
      commitRecords({
        client: hasProjects ? [] : [markDeleted(client, Date.now())],
      }),
    );
  };
}
