import ImageDown from 'lucide-react-native/icons/image-down';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useTranslation} from 'react-i18next';
import {NoticeBanner} from '~components/Common';
import {useCloudReceipts} from '~hooks/useCloudBackups';
import {useCloudOperation, useCloudStatus} from '~hooks/useCloudStatus';

export function ReceiptNotices() {
  const {t} = useTranslation();
  const {isAvailable} = useCloudStatus();
  const {isRunning} = useCloudOperation('receiptDownload');
  const {missingCount, hasOversizedReceipt, downloadReceipts} =
    useCloudReceipts();

  return (
    <>
      {missingCount > 0 && (
        <NoticeBanner
          icon={ImageDown}
          message={t(
            isRunning ? 'cloud.downloadingReceipts' : 'cloud.missingReceipts',
            {count: missingCount},
          )}
          actionLabel={t('common.retry')}
          onAction={isAvailable && !isRunning ? downloadReceipts : undefined}
        />
      )}
      {hasOversizedReceipt && (
        <NoticeBanner
          icon={ImageOff}
          tone="orange"
          message={t('cloud.oversizedReceipt')}
        />
      )}
    </>
  );
}
