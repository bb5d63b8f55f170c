import {useNavigation, usePreventRemove} from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import {useRef} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScrollBody,
} from '~components/Common';
import {useDiscardConfirmation} from '~hooks/useDiscardConfirmation';
import {useSingleSubmit} from '~hooks/useSingleSubmit';
import {FieldError} from './FieldFrame';

/**
 * A full-screen form that asks before discarding input. `onSave(values)` may be async; the screen
 * closes if its result is truthy, and otherwise keeps what was typed.
 */
export function FormScreen({
  form,
  title,
  subtitle,
  actions,
  saveLabel,
  onSave,
  children,
}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const {isDirty, isSubmitting, errors} = useFormState({control: form.control});
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isSaved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const submitForm = useSingleSubmit(form, async values => {
    isSaved.current = Boolean(await onSave(values));
    if (isSaved.current) {
      navigation.goBack();
    }
    return isSaved.current;
  });

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        leading="close"
        actions={actions}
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
