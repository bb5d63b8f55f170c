import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionButton, BottomSheet, Columns} from '~components/Common';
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
  const {t, i18n} = useTranslation();
  const palette = usePalette();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <Columns>
          {onClear && (
            <ActionButton
              label={t('common.clear')}
              variant="outline"
              onPress={onClear}
            />
          )}
          <ActionButton
            label={t('common.done')}
            onPress={() => onConfirm(selectedValue)}
          />
        </Columns>
      }>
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
    </BottomSheet>
  );
}

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
