import {useNavigation, usePreventRemove} from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useRef} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  IconButton,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScrollBody,
} from '~components/Common';
import {useFeedback} from '~context/FeedbackContext';
import {useDiscardConfirmation} from '~hooks/useDiscardConfirmation';
import {useSingleSubmit} from '~hooks/useSingleSubmit';
import {FieldError} from './FieldFrame';

/**
 * A full-screen form that asks before discarding input. `onSave(values)` may be async; the screen
 * closes and shows `savedMessage` if its result is truthy, and otherwise keeps what was typed.
 * `onDelete` adds a delete button.
 */
export function FormScreen({
  form,
  title,
  subtitle,
  saveLabel,
  savedMessage,
  onSave,
  deleteLabel,
  onDelete,
  children,
}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {showSnackbar} = useFeedback();
  const confirmDiscard = useDiscardConfirmation();
  const {isDirty, isSubmitting, errors} = useFormState({control: form.control});
  const isFinished = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isFinished.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const submitForm = useSingleSubmit(form, async values => {
    isFinished.current = Boolean(await onSave(values));
    if (!isFinished.current) {
      return false;
    }
    navigation.goBack();
    if (savedMessage) {
      showSnackbar({message: savedMessage});
    }
    return true;
  });

  function deleteRecord() {
    if (!isFinished.current) {
      isFinished.current = true;
      onDelete();
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        leading="close"
        actions={
          onDelete && (
            <IconButton
              icon={Trash2}
              label={deleteLabel}
              variant="header"
              onPress={deleteRecord}
            />
          )
        }
      />
      <ScrollBody hasInputs>{children}</ScrollBody>
      <ScreenFooter>
        {!isEmpty(errors) && <FieldError message={t('validation.summary')} />}
        <ActionButton
          label={saveLabel}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
