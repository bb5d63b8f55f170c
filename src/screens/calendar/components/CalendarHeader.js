import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AppText, IconButton, ScreenHeader, Touchable} from '~components/Common';
import {MonthPickerSheet} from '~components/Period/MonthPickerSheet';
import {PeriodArrow} from '~components/Period/PeriodArrow';
import {usePalette} from '~context/PaletteContext';
import {summarizeMonthPayments} from '~domain/calendar';
import {useItemsByDate, useMonthPayments} from '~hooks/useCalendar';
import {useFormatters} from '~hooks/useFormatters';

// The narrowest screens on which "September 2026" and "2026年10月" fit beside the three buttons in the title style.
const FULL_NAME_MIN_WIDTH = 390;
const TITLE_STYLE_MIN_WIDTH = 340;

function describePayments({items, total}, t) {
  if (items.length === 0) {
    return t('calendar.payments.none');
  }
  return items.every(item => item.isDone)
    ? t('calendar.payments.receivedTotal', {total})
    : t('calendar.payments.expectedTotal', {total});
}

function MonthButton({month, onPress}) {
  const palette = usePalette();
  const {t} = useTranslation();
  const {formatDate, formatMonth} = useFormatters();
  const scaledWidth = useSafeAreaFrame().width / PixelRatio.getFontScale();
  const paymentsText = describePayments(useMonthPayments(month), t);

  return (
    <Touchable
      aria-label={`${formatMonth(month)}, ${paymentsText}`}
      accessibilityHint={t('common.chooseMonth')}
      onPress={onPress}>
      <View style={styles.titleRow}>
        <AppText
          variant={scaledWidth < TITLE_STYLE_MIN_WIDTH ? 'section' : 'title'}
          color="headerText"
          style={styles.title}>
          {scaledWidth < FULL_NAME_MIN_WIDTH
            ? formatDate(`${month}-01`, 'monthShortAndYear')
            : formatMonth(month)}
        </AppText>
        <View>
          <ChevronDown size={16} color={palette.headerSecondaryText} />
        </View>
      </View>
      <AppText variant="caption" color="headerSecondaryText">
        {paymentsText}
      </AppText>
    </Touchable>
  );
}

export function CalendarHeader({month, onSelectMonth, onAdd}) {
  const {t} = useTranslation();
  const itemsByDate = useItemsByDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const arrowProps = {
    period: month,
    variant: 'header',
    onChange: onSelectMonth,
  };

  return (
    <>
      <ScreenHeader
        heading={
          <MonthButton month={month} onPress={() => setIsPickerOpen(true)} />
        }
        actions={
          <>
            <PeriodArrow direction="previous" {...arrowProps} />
            <PeriodArrow direction="next" {...arrowProps} />
            <IconButton
              icon={Plus}
              label={t('calendar.add.title')}
              variant="accent"
              onPress={onAdd}
            />
          </>
        }
      />
      {isPickerOpen && (
        <MonthPickerSheet
          month={month}
          subtitle={t('calendar.payments.pickerSubtitle')}
          getMonthAmount={optionMonth =>
            summarizeMonthPayments(itemsByDate, optionMonth).total
          }
          onSelect={onSelectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 2},
  title: {flexShrink: 1},
});
