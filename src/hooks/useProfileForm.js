import {PROFILE_DEFAULTS, profileFormSchema} from '~domain/schemas/profile';
import {selectProfile} from '~redux/selectors/recordSelectors';
import {saveProfile} from '~redux/thunks/profileThunks';
import {useCommit} from './useCommit';
import {useEditedRecord} from './useEditedRecord';
import {useValidatedForm} from './useValidatedForm';

/** Returns the form for the business profile. `saveValues` returns the saved profile. */
export function useProfileForm() {
  const commitChange = useCommit();
  const profile = useEditedRecord(selectProfile);
  const form = useValidatedForm(profileFormSchema, profile ?? PROFILE_DEFAULTS);
  return {
    form,
    saveValues: values => commitChange(saveProfile(profile, values)).profile[0],
  };
}
