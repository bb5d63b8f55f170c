import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PickerSheet} from '~components/Form';
import {usePalette} from '~context/PaletteContext';

const PICKER_LOCALES = {en: 'en-US', ja: 'ja-JP'};

/** Shows the system's picker in a sheet. `mode` is 'date' or 'time', values are Dates, and `onClear` is optional. */
export function SystemDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onClear,
  onCancel,
}) {
  const {i18n} = useTranslation();
  const palette = usePalette();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <PickerSheet
      title={title}
      onDone={() => onConfirm(selectedValue)}
      onClear={onClear}
      onCancel={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={PICKER_LOCALES[i18n.language]}
        themeVariant={palette.colorScheme}
        accentColor={palette.link}
        onValueChange={(event, changedValue) => setSelectedValue(changedValue)}
        style={styles.picker}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
