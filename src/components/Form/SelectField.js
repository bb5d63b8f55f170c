import {useController} from 'react-hook-form';
import {Select} from './Select';

/** A Select bound to field `name` of `form`. */
export function SelectField({form, name, ...selectProps}) {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <Select
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
      {...selectProps}
    />
  );
}
