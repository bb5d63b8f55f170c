import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {EmptyView, ListRow, RowCard, ScrollBody} from '~components/Common';
import {SeeProButton} from '~components/Subscription/SeeProButton';
import {ReportsHeader} from './ReportsHeader';

const FEATURES = [
  {name: 'months', icon: ChartColumn, tone: 'blue'},
  {name: 'breakdowns', icon: ChartPie, tone: 'orange'},
  {name: 'taxReturn', icon: Landmark, tone: 'purple'},
  {name: 'csv', icon: FileSpreadsheet, tone: 'green'},
];

/** What Reports offers, for a free user. After a purchase, the screen shows the report instead. */
export function LockedReport() {
  const navigation = useNavigation();
  const {t} = useTranslation();

  return (
    <>
      <ReportsHeader
        subtitle={t('reports.locked.subtitle')}
        onExport={() => navigation.navigate('Paywall', {reason: 'csv'})}
      />
      <ScrollBody>
        <EmptyView
          icon={Lock}
          title={t('reports.locked.title')}
          message={t('reports.locked.message')}>
          <SeeProButton reason="reports" />
        </EmptyView>
        <RowCard>
          {FEATURES.map(({name, icon, tone}) => (
            <ListRow
              key={name}
              icon={icon}
              tone={tone}
              title={t(`reports.locked.features.${name}.title`)}
              subtitle={t(`reports.locked.features.${name}.description`)}
            />
          ))}
        </RowCard>
      </ScrollBody>
    </>
  );
}
