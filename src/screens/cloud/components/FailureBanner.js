import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {NoticeBanner} from '~components/Common';

/** Explains `failure`, the reason that a cloud operation failed. */
export function FailureBanner({failure, ...bannerProps}) {
  const {t} = useTranslation();
  return (
    <NoticeBanner
      icon={TriangleAlert}
      tone="red"
      message={t(`cloud.failures.${failure}`)}
      {...bannerProps}
    />
  );
}
