import {useTranslation} from 'react-i18next';
import {DateField, TextField} from '~components/Form';

/** The fields of `taskFormSchema`. */
export function TaskFields({form, autoFocus}) {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name="title"
        label={t('tasks.title')}
        placeholder={t('tasks.titlePlaceholder')}
        autoFocus={autoFocus}
      />
      <DateField
        form={form}
        name="dueDate"
        label={t('tasks.dueDate')}
        isOptional
        isClearable
      />
    </>
  );
}
