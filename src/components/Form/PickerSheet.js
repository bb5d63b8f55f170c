import {useTranslation} from 'react-i18next';
import {ActionButton, BottomSheet, Columns} from '~components/Common';

/** A sheet around an inline picker, with Done and, if `onClear` is given, Clear. */
export function PickerSheet({
  title,
  isDoneDisabled,
  onDone,
  onClear,
  onCancel,
  children,
}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <Columns>
          {onClear && (
            <ActionButton
              label={t('common.clear')}
              variant="outline"
              onPress={onClear}
            />
          )}
          <ActionButton
            label={t('common.done')}
            isDisabled={isDoneDisabled}
            onPress={onDone}
          />
        </Columns>
      }>
      {children}
    </BottomSheet>
  );
}
