import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useWriteError} from '~hooks/useWriteError';
import {SPACING} from '~theme/metrics';
import {NoticeBanner} from './NoticeBanner';

export function WriteErrorBanner() {
  const {t} = useTranslation();
  const {hasWriteError, retryWrite} = useWriteError();
  if (!hasWriteError) {
    return null;
  }
  return (
    <NoticeBanner
      icon={TriangleAlert}
      tone="red"
      message={t('common.writeError')}
      actionLabel={t('common.retry')}
      onAction={retryWrite}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: SPACING.gutter, marginTop: SPACING.cardGap},
});
