import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette} from '~context/PaletteContext';

export function LoadingView() {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={usePalette().primary}
      size="large"
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({indicator: {paddingVertical: 40}});
