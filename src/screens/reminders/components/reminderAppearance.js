import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {AGENDA_APPEARANCE} from '~components/Agenda/agendaAppearance';

export const REMINDER_APPEARANCE = {
  invoice: AGENDA_APPEARANCE.invoice,
  payment: AGENDA_APPEARANCE.payment,
  overdue: {icon: CircleAlert, tone: 'red'},
};
