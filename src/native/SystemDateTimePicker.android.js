import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

/** Opens the system's dialog on mount. `mode` is 'date' or 'time', values are Dates, and `onClear` is optional. */
export function SystemDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onClear,
  onCancel,
}) {
  const {t} = useTranslation();

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      neutralButton: onClear && {label: t('common.clear')},
      onValueChange: (event, selectedValue) => onConfirm(selectedValue),
      onNeutralButtonPress: onClear,
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}
