import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {useTranslation} from 'react-i18next';
import {AppText, NoticeBanner} from '~components/Common';
import {MIN_DATE} from '~domain/dates';
import {suggestPaymentDate} from '~domain/paymentTerms';
import {useClient} from '~hooks/useClients';
import {useFormatters} from '~hooks/useFormatters';
import {describePaymentTerms} from '~translations/paymentTermsText';

/** Offers the payment date that the client's terms give for `project`, unless it is already set or is before `minDate`. */
export function PaymentDateSuggestion({project, minDate = MIN_DATE, onAccept}) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const client = useClient(project.clientId);
  const suggestedDate = client && suggestPaymentDate(project, client);
  if (
    !suggestedDate ||
    suggestedDate < minDate ||
    suggestedDate === project.paymentDueDate
  ) {
    return null;
  }

  const message = (
    <AppText variant="caption" tone="blue">
      <AppText variant="caption" weight="bold" tone="blue">
        {formatShortDate(suggestedDate)}
      </AppText>
      {` · ${describePaymentTerms(client, t)}`}
    </AppText>
  );
  return (
    <NoticeBanner
      icon={Lightbulb}
      message={message}
      actionLabel={t('projects.useSuggestion')}
      onAction={() => onAccept(suggestedDate)}
    />
  );
}
