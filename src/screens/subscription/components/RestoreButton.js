import {useTranslation} from 'react-i18next';
import {ActionButton} from '~components/Common';

/** `activeRequest` is as `useBillingRequests` returns it. */
export function RestoreButton({activeRequest, onPress}) {
  const {t} = useTranslation();
  return (
    <ActionButton
      variant="outline"
      label={t('subscription.restore')}
      isLoading={activeRequest === 'restore'}
      isDisabled={activeRequest !== null}
      onPress={onPress}
    />
  );
}
