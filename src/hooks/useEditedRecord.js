import {useState} from 'react';
import {useStore} from 'react-redux';

/** For a form: returns `selectRecord(state, recordId)` as it was when the form opened, or undefined for a new record. */
export function useEditedRecord(selectRecord, recordId) {
  const store = useStore();
  const [record] = useState(() => selectRecord(store.getState(), recordId));
  return record;
}
