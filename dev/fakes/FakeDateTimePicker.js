import {isValid} from 'date-fns/isValid';
import {lightFormat} from 'date-fns/lightFormat';
import {parse} from 'date-fns/parse';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';
import {ActionButton, BottomSheet, Columns} from '~components/Common';

const PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

function PlainInput({label, text, onChangeText}) {
  return (
    <TextInput aria-label={label} value={text} onChangeText={onChangeText} />
  );
}

/** Stands in for the system's picker with a typed value. The preview hands in the browser's date control as `Input`. */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onClear,
  onCancel,
  Input = PlainInput,
}) {
  const {t} = useTranslation();
  const formatValue = date => lightFormat(date, PATTERNS[mode]);
  const [text, setText] = useState(formatValue(value));
  const selectedValue = parse(text, PATTERNS[mode], value);
  const isInRange =
    mode === 'time' ||
    (text >= formatValue(minimumDate) && text <= formatValue(maximumDate));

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
            isDisabled={!isValid(selectedValue) || !isInRange}
            onPress={() => onConfirm(selectedValue)}
          />
        </Columns>
      }>
      <Input
        label="Picker value"
        mode={mode}
        text={text}
        onChangeText={setText}
      />
    </BottomSheet>
  );
}
