import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DonutChart} from '~components/Charts/DonutChart';
import {AppText, Card, FittedAmount, SectionHeading} from '~components/Common';
import {CATEGORY_APPEARANCE} from '~components/Expenses/categoryAppearance';
import {LegendRow} from './LegendRow';

export function CategoryCard({categoryRows, total}) {
  const {t} = useTranslation();
  const segments = categoryRows.map(({category, amount}) => ({
    label: t(`expenses.categories.${category}`),
    tone: CATEGORY_APPEARANCE[category].tone,
    amount,
  }));

  return (
    <Card>
      <SectionHeading title={t('reports.byCategory')} />
      <DonutChart segments={segments}>
        <AppText variant="small" color="secondaryText" align="center">
          {t('reports.totalExpenses')}
        </AppText>
        <FittedAmount amount={total} variant="section" align="center" />
      </DonutChart>
      <View style={styles.legend}>
        {segments.map(segment => (
          <LegendRow key={segment.label} {...segment} total={total} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({legend: {gap: 6}});
