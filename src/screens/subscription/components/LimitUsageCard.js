import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, ProgressSegments, ValueRow} from '~components/Common';
import {FREE_LIMITS} from '~domain/limits';
import {useLimitUsage} from '~hooks/useSubscription';

export function LimitUsageCard() {
  const {t} = useTranslation();
  const usedCounts = useLimitUsage();

  return (
    <Card>
      {Object.entries(FREE_LIMITS).map(([limit, maxCount]) => {
        const usedCount = usedCounts[limit];
        const valueKey =
          usedCount > maxCount
            ? 'subscription.usageOverLimit'
            : 'subscription.usage';
        return (
          <View key={limit} style={styles.limit}>
            <ValueRow
              label={t(`subscription.limits.${limit}`)}
              value={t(valueKey, {usedCount, maxCount})}
              tone={usedCount >= maxCount ? 'orange' : undefined}
            />
            <ProgressSegments filledCount={usedCount} totalCount={maxCount} />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({limit: {gap: 6}});
