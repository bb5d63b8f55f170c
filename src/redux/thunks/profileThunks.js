import {PROFILE_ID} from '~domain/records';
import {createRecord} from '~services/createRecord';
import {commitRecords} from './recordThunks';

/** Saves form `values` onto `profile`, or creates the profile record if `profile` is null. */
export function saveProfile(profile, values) {
  const record = profile ? {...profile, ...values} : createRecord(values);
  return commitRecords({profile: [{...record, id: PROFILE_ID}]});
}
