import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EstimateNotice, VirtualList} from '~components/Common';
import {PeriodSwitcher} from '~components/Period/PeriodSwitcher';
import {getMonth} from '~domain/dates';
import {getYear} from '~domain/periods';
import {useClientSummary, useYearSummary} from '~hooks/useReports';
import {useToday} from '~hooks/useToday';
import {SPACING} from '~theme/metrics';
import {CategoryCard} from './CategoryCard';
import {ClientRevenueCard} from './ClientRevenueCard';
import {CsvExportSheet} from './CsvExportSheet';
import {EmptyYearView} from './EmptyYearView';
import {MonthlyCard} from './MonthlyCard';
import {ReportsHeader} from './ReportsHeader';
import {TaxFiguresCard, TaxReturnSummary} from './TaxReturnSummary';

export function YearReport() {
  const {t} = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const [isExportOpen, setIsExportOpen] = useState(false);
  const year = getYear(month);
  const {estimate, monthRows, categoryRows} = useYearSummary(year);
  const {totals, clientRows} = useClientSummary(year);
  const {revenue, expenseTotal, profit} = estimate;

  function selectYear(selectedYear) {
    const isCurrentYear = selectedYear === getYear(today);
    setMonth(isCurrentYear ? getMonth(today) : `${selectedYear}-12`);
  }

  return (
    <>
      <ReportsHeader
        subtitle={t('reports.subtitle')}
        onExport={() => setIsExportOpen(true)}>
        <PeriodSwitcher
          period={year}
          label={t('reports.yearProfit', {year})}
          amount={profit}
          onChange={selectYear}
        />
      </ReportsHeader>
      <VirtualList
        data={clientRows}
        renderItem={({item}) => (
          <TaxFiguresCard title={item.name} figures={item} year={year} />
        )}
        ListHeaderComponent={
          <View style={styles.sections}>
            {revenue > 0 || expenseTotal > 0 ? (
              <MonthlyCard
                monthRows={monthRows}
                selectedMonth={month}
                onSelectMonth={setMonth}
              />
            ) : (
              <EmptyYearView year={year} onSelectYear={selectYear} />
            )}
            {revenue > 0 && (
              <ClientRevenueCard clientRows={clientRows} total={revenue} />
            )}
            {expenseTotal > 0 && (
              <CategoryCard categoryRows={categoryRows} total={expenseTotal} />
            )}
            {clientRows.length > 0 && (
              <TaxReturnSummary totals={totals} year={year} />
            )}
          </View>
        }
        ListFooterComponent={<EstimateNotice />}
        ListFooterComponentStyle={styles.footer}
      />
      {isExportOpen && (
        <CsvExportSheet
          initialMonth={month}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sections: {gap: SPACING.cardGap, paddingBottom: SPACING.cardGap},
  footer: {paddingTop: SPACING.cardGap},
});
