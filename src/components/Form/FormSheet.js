import {useFormState} from 'react-hook-form';
import {ActionButton, BottomSheet, Columns} from '~components/Common';
import {useDiscardConfirmation} from '~hooks/useDiscardConfirmation';
import {useSingleSubmit} from '~hooks/useSingleSubmit';

/** A short form in a bottom sheet, with the same rules as FormScreen. `secondaryButton` stands beside Save. */
export function FormSheet({
  form,
  title,
  subtitle,
  saveLabel,
  onSave,
  onClose,
  secondaryButton,
  children,
}) {
  const confirmDiscard = useDiscardConfirmation();
  const {isDirty} = useFormState({control: form.control});

  const submitForm = useSingleSubmit(form, async values => {
    const result = await onSave(values);
    if (result) {
      onClose();
    }
    return result;
  });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      onClose={requestClose}
      footer={
        <Columns>
          {secondaryButton}
          <ActionButton label={saveLabel} onPress={submitForm} />
        </Columns>
      }>
      {children}
    </BottomSheet>
  );
}
