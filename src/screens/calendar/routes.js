import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {CalendarScreen} from './CalendarScreen';
import {MonthPaymentsScreen} from './MonthPaymentsScreen';
import {OverdueScreen} from './OverdueScreen';

export const calendarRoutes = {
  tab: {name: 'Calendar', icon: CalendarDays, component: CalendarScreen},
  stackScreens: {MonthPayments: MonthPaymentsScreen, Overdue: OverdueScreen},
};
