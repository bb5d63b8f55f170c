import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Card,
  Divider,
  SectionHeading,
  ValueRow,
} from '~components/Common';
import {formatYen} from '~domain/money';
import {getYear} from '~domain/periods';
import {useToday} from '~hooks/useToday';

/** `figures` are the totals or one client row of `summarizeClients` for `year`. `children` follow them. */
export function TaxFiguresCard({title, figures, year, children}) {
  const {t} = useTranslation();
  const hasYearEnded = year < getYear(useToday());

  return (
    <Card style={styles.card}>
      <AppText weight="semibold" role="heading">
        {title}
      </AppText>
      <ValueRow
        label={t('reports.taxReturn.revenue')}
        value={formatYen(figures.revenue)}
      />
      <ValueRow
        label={t('reports.taxReturn.tax')}
        value={formatYen(figures.tax)}
      />
      <ValueRow
        label={t('reports.taxReturn.revenueWithTax')}
        value={formatYen(figures.revenue + figures.tax)}
        isEmphasized
      />
      <Divider />
      <ValueRow
        label={t('reports.taxReturn.withholding')}
        value={formatYen(figures.withholding)}
      />
      <ValueRow
        label={t(
          hasYearEnded
            ? 'reports.taxReturn.unpaidAtYearEnd'
            : 'reports.taxReturn.unpaidNow',
        )}
        value={formatYen(figures.unpaidAmount)}
      />
      {children}
    </Card>
  );
}

/** The heading and the totals that stand above the clients' cards. */
export function TaxReturnSummary({totals, year}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeading
        title={t('reports.taxReturn.title')}
        detail={t('common.year', {year})}
      />
      <TaxFiguresCard
        title={t('reports.taxReturn.allClients')}
        figures={totals}
        year={year}>
        <AppText variant="caption" color="secondaryText">
          {t('reports.taxReturn.note')}
        </AppText>
      </TaxFiguresCard>
    </>
  );
}

const styles = StyleSheet.create({card: {gap: 6}});
