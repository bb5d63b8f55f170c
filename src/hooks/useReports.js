import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectClientSummary,
  selectCsvRecords,
  selectLatestReportYear,
  selectYearSummary,
} from '~redux/selectors/reportSelectors';
import {exportCsv} from '~redux/thunks/csvThunks';

export function useYearSummary(year) {
  return useSelector(state => selectYearSummary(state, year));
}

export function useClientSummary(year) {
  return useSelector(state => selectClientSummary(state, year));
}

export function useLatestReportYear() {
  return useSelector(selectLatestReportYear);
}

/** Returns `{rowCount, status, startExport}` for table `tableName` in `period`. `status` is 'idle', 'exporting' or 'failed'. */
export function useCsvExport(tableName, period) {
  const dispatch = useDispatch();
  const rowCount = useSelector(
    state => selectCsvRecords(state, tableName, period).length,
  );
  const [status, setStatus] = useState('idle');

  async function startExport() {
    setStatus('exporting');
    try {
      await dispatch(exportCsv(tableName, period));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return {rowCount, status, startExport};
}
