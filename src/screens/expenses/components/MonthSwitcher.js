import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MonthPickerSheet} from '~components/Period/MonthPickerSheet';
import {PeriodSwitcher} from '~components/Period/PeriodSwitcher';
import {useExpenseTotalsByMonth} from '~hooks/useExpenses';
import {useFormatters} from '~hooks/useFormatters';

function MonthSheet(sheetProps) {
  const {t} = useTranslation();
  const totalsByMonth = useExpenseTotalsByMonth();
  return (
    <MonthPickerSheet
      subtitle={t('expenses.monthTotals')}
      getMonthAmount={month => totalsByMonth[month] ?? 0}
      {...sheetProps}
    />
  );
}

/** Steps through the months. A press on `month` itself shows a year of months with their totals. */
export function MonthSwitcher({month, total, onChange}) {
  const {formatMonth} = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <PeriodSwitcher
        period={month}
        label={formatMonth(month)}
        amount={total}
        onChange={onChange}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MonthSheet
          month={month}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
