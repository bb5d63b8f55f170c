import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {ActionButton, Columns, ScreenFooter} from '~components/Common';
import {FieldError} from '~components/Form';
import {usePressThrottle} from '~hooks/usePressThrottle';

/** `statusAction`, if any, holds the ActionButton props of the document's next step. Export PDF is the main button unless that one is. */
export function DocumentFooter({
  statusAction,
  errorMessage,
  isExporting,
  onExport,
}) {
  const {t} = useTranslation();
  const throttlePress = usePressThrottle();

  return (
    <ScreenFooter>
      {Boolean(errorMessage) && <FieldError message={errorMessage} />}
      <Columns gap={8}>
        {statusAction && <ActionButton {...statusAction} />}
        <ActionButton
          icon={Share}
          label={t('documents.exportPdf')}
          variant={statusAction?.variant === 'accent' ? 'outline' : 'primary'}
          isLoading={isExporting}
          onPress={throttlePress(onExport)}
        />
      </Columns>
    </ScreenFooter>
  );
}
