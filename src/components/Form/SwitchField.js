import {useController} from 'react-hook-form';
import {SwitchRow} from '~components/Common';

export function SwitchField({form, name, label, hint}) {
  const {field} = useController({control: form.control, name});
  return (
    <SwitchRow
      title={label}
      subtitle={hint}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
