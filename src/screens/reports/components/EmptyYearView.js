import ChartColumn from 'lucide-react-native/icons/chart-column';
import {useTranslation} from 'react-i18next';
import {ActionButton, EmptyView} from '~components/Common';
import {AddProjectButton} from '~components/Projects/AddProjectButton';
import {useLatestReportYear} from '~hooks/useReports';

/** A year without revenue or expenses. It leads to the latest year that has some, if there is one. */
export function EmptyYearView({year, onSelectYear}) {
  const {t} = useTranslation();
  const latestYear = useLatestReportYear();

  return (
    <EmptyView
      icon={ChartColumn}
      title={t('reports.emptyTitle', {year})}
      message={t('reports.emptyMessage')}>
      {latestYear !== null && latestYear !== year ? (
        <ActionButton
          label={t('reports.showYear', {year: latestYear})}
          onPress={() => onSelectYear(latestYear)}
        />
      ) : (
        <AddProjectButton />
      )}
    </EmptyView>
  );
}
