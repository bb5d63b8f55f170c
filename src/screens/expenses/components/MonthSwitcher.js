import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionSheet} from '~components/Common';
import {PeriodSwitcher} from '~components/Period/PeriodSwitcher';
import {getMonth, MAX_DATE, MIN_DATE, shiftMonth} from '~domain/dates';
import {formatYen} from '~domain/money';
import {useExpenseMonths} from '~hooks/useExpenses';
import {useFormatters} from '~hooks/useFormatters';

function MonthSheet({value, onSelect, onClose}) {
  const {t} = useTranslation();
  const {formatMonth} = useFormatters();
  const options = useExpenseMonths().map(({month, count, total}) => ({
    value: month,
    label: formatMonth(month),
    description: `${t('expenses.count', {count})} · ${formatYen(total)}`,
  }));

  return (
    <OptionSheet
      title={t('expenses.chooseMonth')}
      subtitle={t('common.estimateNotice')}
      options={options}
      value={value}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

/** Steps through the months. A press on `month` itself lists the months that have expenses. */
export function MonthSwitcher({month, total, onChange}) {
  const {t} = useTranslation();
  const {formatMonth} = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <PeriodSwitcher
        label={formatMonth(month)}
        amount={total}
        previousLabel={t('expenses.previousMonth')}
        nextLabel={t('expenses.nextMonth')}
        hasPrevious={month > getMonth(MIN_DATE)}
        hasNext={month < getMonth(MAX_DATE)}
        onPrevious={() => onChange(shiftMonth(month, -1))}
        onNext={() => onChange(shiftMonth(month, 1))}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MonthSheet
          value={month}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
