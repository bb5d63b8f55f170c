import {Screen} from '~components/Common';
import {useIsPro} from '~hooks/useIsPro';
import {LockedReport} from './components/LockedReport';
import {YearReport} from './components/YearReport';

export function ReportsScreen() {
  return <Screen>{useIsPro() ? <YearReport /> : <LockedReport />}</Screen>;
}
