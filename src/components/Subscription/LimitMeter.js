import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, ProgressSegments} from '~components/Common';
import {FREE_LIMITS} from '~domain/limits';
import {useIsPro} from '~hooks/useIsPro';

/** Shows a free user how much of `limit`, a key of FREE_LIMITS, is used. It renders nothing for Pro. */
export function LimitMeter({limit, usedCount}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const isPro = useIsPro();
  if (isPro) {
    return null;
  }
  const maxCount = FREE_LIMITS[limit];
  const isFull = usedCount >= maxCount;
  const labelKey =
    usedCount > maxCount
      ? `subscription.meterOverLimit.${limit}`
      : `common.limitUsage.${limit}`;

  return (
    <Card
      onPress={() =>
        navigation.navigate('Paywall', {reason: isFull ? limit : 'upgrade'})
      }
      style={styles.card}>
      <View style={styles.row}>
        <AppText
          variant="caption"
          weight="medium"
          tone={isFull ? 'orange' : 'slate'}
          style={styles.label}>
          {t(labelKey, {usedCount, maxCount})}
        </AppText>
        <AppText variant="caption" weight="semibold" color="link">
          {t('common.seePro')}
        </AppText>
      </View>
      <ProgressSegments filledCount={usedCount} totalCount={maxCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, paddingVertical: 12},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  label: {flex: 1},
});
