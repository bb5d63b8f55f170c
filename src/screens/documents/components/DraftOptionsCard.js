import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '~components/Common';
import {
  DateField,
  FormSheet,
  PickerButton,
  SegmentedField,
  TextField,
} from '~components/Form';
import {DOCUMENT_LANGUAGES, noteFormSchema} from '~domain/schemas/document';
import {useValidatedForm} from '~hooks/useValidatedForm';

function NoteSheet({notes, onSave, onClose}) {
  const {t} = useTranslation();
  const form = useValidatedForm(noteFormSchema, {notes});

  function saveNote(values) {
    onSave(values.notes);
    return true;
  }

  return (
    <FormSheet
      form={form}
      title={t('documents.editNote')}
      saveLabel={t('common.save')}
      onSave={saveNote}
      onClose={onClose}>
      <TextField
        form={form}
        name="notes"
        label={t('documents.note')}
        hint={t('documents.noteHint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

/** The note is typed in a sheet, which stays above the keyboard however long the list of lines is. */
function NoteField({form}) {
  const {t} = useTranslation();
  const {field} = useController({control: form.control, name: 'notes'});
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={t('documents.note')}
        isOptional
        icon={Pencil}
        valueText={field.value || null}
        placeholder={t('documents.addNote')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NoteSheet
          notes={field.value}
          onSave={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DraftOptionsCard({form, type}) {
  const {t} = useTranslation();
  return (
    <Card>
      <DateField
        form={form}
        name="transactionDate"
        label={t(`documents.transactionDate.${type}`)}
        isClearable={type === 'quote'}
      />
      <NoteField form={form} />
      <SegmentedField
        form={form}
        name="language"
        label={t('documents.language')}
        options={DOCUMENT_LANGUAGES.map(language => ({
          value: language,
          label: t(`documents.languages.${language}`),
        }))}
      />
    </Card>
  );
}
