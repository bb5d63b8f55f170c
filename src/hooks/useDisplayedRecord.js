import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/**
 * For a detail screen: closes the screen once `record` is deleted, here or by a sync or restore.
 * Returns the last existing version, which the screen shows during its exit transition.
 */
export function useDisplayedRecord(record) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [lastRecord, setLastRecord] = useState(record);
  const isDeleted = record === undefined;

  if (!isDeleted && record !== lastRecord) {
    setLastRecord(record);
  }

  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  return record ?? lastRecord;
}
