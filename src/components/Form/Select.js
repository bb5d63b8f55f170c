import {useState} from 'react';
import {OptionSheet} from '~components/Common';
import {PickerButton} from './PickerButton';

/** A PickerButton that opens an OptionSheet of `options`. */
export function Select({label, options, value, onChange, ...buttonProps}) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={label}
        valueText={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
