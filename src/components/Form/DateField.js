import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '~hooks/useFormatters';
import {DatePicker} from './DatePicker';
import {PickerButton} from './PickerButton';

/** A calendar date bound to field `name` of `form`. An empty field opens the picker on `startDate`, else today. */
export function DateField({
  form,
  name,
  label,
  startDate = null,
  isClearable = false,
  ...buttonProps
}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {field, fieldState} = useController({control: form.control, name});
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={label}
        icon={Calendar}
        valueText={field.value && formatDate(field.value, 'medium')}
        placeholder={t('common.notSet')}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <DatePicker
          title={label}
          date={field.value ?? startDate}
          isClearable={isClearable && field.value !== null}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
