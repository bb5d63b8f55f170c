import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ActionButton,
  BottomSheet,
  Divider,
  ListRow,
  NoticeBanner,
  SegmentedControl,
} from '~components/Common';
import {PeriodStepper} from '~components/Period/PeriodStepper';
import {CSV_TABLE_NAMES} from '~domain/csvTables';
import {getPeriodUnit, getYear} from '~domain/periods';
import {usePressThrottle} from '~hooks/usePressThrottle';
import {useCsvExport} from '~hooks/useReports';

const PERIOD_UNITS = ['year', 'month'];

function ContentsRow({tableName, rowCount}) {
  const {t} = useTranslation();
  return rowCount > 0 ? (
    <ListRow
      icon={FileSpreadsheet}
      tone="green"
      title={t('reports.csv.rowCount', {count: rowCount})}
      subtitle={t(`reports.csv.descriptions.${tableName}`)}
    />
  ) : (
    <ListRow
      icon={FileX}
      title={t('reports.csv.emptyTitle')}
      subtitle={t('reports.csv.emptyMessage')}
    />
  );
}

/** Exports one table for a year or a month, starting on the year of `initialMonth`. It stays open for the next export. */
export function CsvExportSheet({initialMonth, onClose}) {
  const {t} = useTranslation();
  const throttlePress = usePressThrottle();
  const [tableName, setTableName] = useState(CSV_TABLE_NAMES[0]);
  const [period, setPeriod] = useState(getYear(initialMonth));
  const {rowCount, status, startExport} = useCsvExport(tableName, period);

  function selectUnit(unit) {
    if (unit === 'year') {
      setPeriod(getYear(period));
    } else if (getPeriodUnit(period) === 'year') {
      setPeriod(
        initialMonth.startsWith(period) ? initialMonth : `${period}-01`,
      );
    }
  }

  return (
    <BottomSheet
      title={t('reports.csv.title')}
      subtitle={t('reports.csv.subtitle')}
      onClose={onClose}
      footer={
        <>
          {status === 'failed' && (
            <NoticeBanner
              icon={CircleAlert}
              tone="red"
              message={t('reports.csv.failed')}
            />
          )}
          <ActionButton
            icon={Share}
            label={t(
              status === 'failed' ? 'common.retry' : 'reports.csv.export',
            )}
            isLoading={status === 'exporting'}
            isDisabled={rowCount === 0}
            onPress={throttlePress(startExport)}
          />
        </>
      }>
      <SegmentedControl
        label={t('reports.csv.table')}
        options={CSV_TABLE_NAMES.map(name => ({
          value: name,
          label: t(`reports.csv.tables.${name}`),
        }))}
        value={tableName}
        onChange={setTableName}
      />
      <SegmentedControl
        label={t('reports.csv.period')}
        options={PERIOD_UNITS.map(unit => ({
          value: unit,
          label: t(`reports.csv.units.${unit}`),
        }))}
        value={getPeriodUnit(period)}
        onChange={selectUnit}
      />
      <View>
        <PeriodStepper period={period} onChange={setPeriod} />
        <Divider />
        <ContentsRow tableName={tableName} rowCount={rowCount} />
      </View>
    </BottomSheet>
  );
}
