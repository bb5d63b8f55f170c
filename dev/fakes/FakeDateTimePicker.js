import {isValid} from 'date-fns/isValid';
import {lightFormat} from 'date-fns/lightFormat';
import {parse} from 'date-fns/parse';
import {useState} from 'react';
import {TextInput} from 'react-native';
import {PickerSheet} from '~components/Form';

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
  const formatValue = date => lightFormat(date, PATTERNS[mode]);
  const [text, setText] = useState(formatValue(value));
  const selectedValue = parse(text, PATTERNS[mode], value);
  const isInRange =
    mode === 'time' ||
    (text >= formatValue(minimumDate) && text <= formatValue(maximumDate));

  return (
    <PickerSheet
      title={title}
      isDoneDisabled={!isValid(selectedValue) || !isInRange}
      onDone={() => onConfirm(selectedValue)}
      onClear={onClear}
      onCancel={onCancel}>
      <Input
        label="Picker value"
        mode={mode}
        text={text}
        onChangeText={setText}
      />
    </PickerSheet>
  );
}
