import {useDispatch, useSelector} from 'react-redux';
import {selectSettings, updateSettings} from '~redux/slices/settingsSlice';

/** Returns `[value, setValue]` for key `name` of the settings slice. */
export function usePreference(name) {
  const dispatch = useDispatch();
  const value = useSelector(state => selectSettings(state)[name]);
  return [value, newValue => dispatch(updateSettings({[name]: newValue}))];
}
