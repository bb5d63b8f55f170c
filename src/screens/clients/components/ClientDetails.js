import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Percent from 'lucide-react-native/icons/percent';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import User from 'lucide-react-native/icons/user';
import {useTranslation} from 'react-i18next';
import {DetailRow, RowCard} from '~components/Common';
import {describePaymentTerms} from '~translations/paymentTermsText';

export function ClientDetails({client}) {
  const {t} = useTranslation();
  const details = [
    {
      icon: CalendarClock,
      label: t('clients.paymentTerms'),
      value: describePaymentTerms(client, t),
    },
    {
      icon: Percent,
      label: t('projects.withholding'),
      value: client.isWithholdingEnabled ? t('clients.withholdingOn') : '',
    },
    {icon: User, label: t('clients.contactName'), value: client.contactName},
    {icon: Mail, label: t('clients.email'), value: client.email},
    {icon: MapPin, label: t('clients.address'), value: client.address},
    {icon: StickyNote, label: t('projects.notes'), value: client.notes},
  ].filter(detail => detail.value !== '');

  return (
    <RowCard>
      {details.map(detail => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </RowCard>
  );
}
