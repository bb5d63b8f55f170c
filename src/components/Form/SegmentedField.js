import {useController} from 'react-hook-form';
import {SegmentedControl} from '~components/Common';
import {FieldFrame} from './FieldFrame';

export function SegmentedField({form, name, label, options, hint}) {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
