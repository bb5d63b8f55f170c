import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '~hooks/useFormatters';

/** Returns the `{icon, tone, text}` that sum up `snapshots`, a result of `useSnapshots`. */
export function useBackupStatus({summaries, newestSummary, writeErrorCode}) {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();

  if (writeErrorCode) {
    return {icon: ShieldAlert, tone: 'red', text: t('recovery.status.failed')};
  }
  if (newestSummary) {
    const time = formatTimestamp(newestSummary.createdAt);
    const text = t('recovery.status.saved', {time});
    return {icon: ShieldCheck, tone: 'green', text};
  }
  const text = t(`recovery.status.${summaries ? 'none' : 'unknown'}`);
  return {icon: Shield, tone: 'slate', text};
}
