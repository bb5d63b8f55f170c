import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Card,
  Divider,
  RowList,
  SectionHeading,
} from '~components/Common';
import {PeriodStepper} from '~components/Period/PeriodStepper';
import {useFormatters} from '~hooks/useFormatters';
import {LegendRow} from './LegendRow';
import {MonthlyBarChart} from './MonthlyBarChart';
import {MONTH_SERIES} from './monthSeries';

function MonthFigures({monthRow}) {
  const {t} = useTranslation();
  return MONTH_SERIES.map(({field, tone}) => (
    <LegendRow
      key={field}
      tone={tone}
      label={t(`reports.series.${field}`)}
      amount={monthRow[field]}
    />
  ));
}

/** The chart's text equivalent: the figures of each month that has any. */
function MonthList({monthRows}) {
  const {formatMonth} = useFormatters();
  return (
    <RowList>
      {monthRows
        .filter(({revenue, expenseTotal}) => revenue > 0 || expenseTotal > 0)
        .map(monthRow => (
          <View key={monthRow.month} style={[styles.figures, styles.listItem]}>
            <AppText weight="semibold" role="heading">
              {formatMonth(monthRow.month)}
            </AppText>
            <MonthFigures monthRow={monthRow} />
          </View>
        ))}
    </RowList>
  );
}

export function MonthlyCard({monthRows, selectedMonth, onSelectMonth}) {
  const {t} = useTranslation();
  const [isListShown, setIsListShown] = useState(false);

  return (
    <Card>
      <SectionHeading
        title={t('reports.byMonth')}
        actionLabel={t(isListShown ? 'reports.showChart' : 'reports.showList')}
        onAction={() => setIsListShown(!isListShown)}
      />
      {isListShown ? (
        <MonthList monthRows={monthRows} />
      ) : (
        <View style={styles.figures}>
          <MonthlyBarChart
            monthRows={monthRows}
            selectedMonth={selectedMonth}
            onSelectMonth={onSelectMonth}
          />
          <View>
            <Divider />
            <PeriodStepper period={selectedMonth} onChange={onSelectMonth} />
          </View>
          <MonthFigures
            monthRow={monthRows.find(({month}) => month === selectedMonth)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {gap: 6},
  listItem: {paddingVertical: 10},
});
