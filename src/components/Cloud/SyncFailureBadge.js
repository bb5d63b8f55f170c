import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ToneDot} from '~components/Common';
import {createStylesHook} from '~context/PaletteContext';
import {useSyncFailure} from '~hooks/useSync';
import {RADII} from '~theme/metrics';

/** A dot over the corner of its parent, shown while the last sync has failed. */
export function SyncFailureBadge() {
  const {t} = useTranslation();
  const styles = useStyles();
  if (useSyncFailure() === null) {
    return null;
  }
  return (
    <View role="img" aria-label={t('cloud.syncFailed')} style={styles.badge}>
      <ToneDot tone="orange" size={8} />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  badge: {
    position: 'absolute',
    top: -3,
    right: -4,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: palette.surface,
  },
}));
