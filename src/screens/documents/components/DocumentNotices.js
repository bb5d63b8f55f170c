import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {NoticeBanner} from '~components/Common';
import {ProOfferBanner} from '~components/Documents/ProOfferBanner';
import {countOverdueDays} from '~domain/documentStatus';
import {useHasDuplicateNumber} from '~hooks/useDocuments';
import {useToday} from '~hooks/useToday';
import {describeDuplicateNumber} from '~translations/documentText';

/** The banners above a read-only document. */
export function DocumentNotices({document}) {
  const {t} = useTranslation();
  const isDuplicate = useHasDuplicateNumber(document);
  const overdueDayCount = countOverdueDays(document, useToday());

  return (
    <>
      {isDuplicate && (
        <NoticeBanner
          icon={TriangleAlert}
          tone="red"
          message={describeDuplicateNumber(document, t)}
        />
      )}
      {overdueDayCount > 0 && (
        <NoticeBanner
          icon={CircleAlert}
          tone="red"
          message={t('documents.overdue', {count: overdueDayCount})}
        />
      )}
      {document.status === 'void' && (
        <NoticeBanner
          icon={Ban}
          tone="slate"
          message={t('documents.voidNotice')}
        />
      )}
      <ProOfferBanner message={t('documents.lapsedNotice')} />
    </>
  );
}
