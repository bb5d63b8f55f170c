import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, Columns, Divider} from '~components/Common';
import {useFormatters} from '~hooks/useFormatters';

/** Shows each of `details`, `{label, value}`, that has a value. */
function DetailColumns({details, minWidth}) {
  return (
    <Columns minWidth={minWidth}>
      {details
        .filter(({value}) => value)
        .map(({label, value}) => (
          <View key={label} accessible>
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
            <AppText weight="semibold">{value}</AppText>
          </View>
        ))}
    </Columns>
  );
}

export function DocumentDetailsCard({document}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {type, number, subject, language, issuer, recipient} = document;
  const formatOptionalDate = date => date && formatDate(date, 'medium');

  return (
    <Card>
      <View>
        <AppText variant="section" selectable>
          {number}
        </AppText>
        {subject !== '' && <AppText color="secondaryText">{subject}</AppText>}
      </View>
      <Divider />
      <DetailColumns
        minWidth={155}
        details={[
          {label: t('documents.recipient'), value: recipient?.name},
          {label: t('documents.issuer'), value: issuer?.businessName},
        ]}
      />
      <DetailColumns
        details={[
          {
            label: t('documents.issueDate'),
            value: formatOptionalDate(document.issueDate),
          },
          {
            label: t(`documents.dueDate.${type}`),
            value: formatOptionalDate(document.dueDate),
          },
          {
            label: t(`documents.transactionDate.${type}`),
            value: formatOptionalDate(document.transactionDate),
          },
          {
            label: t('documents.language'),
            value: t(`documents.languages.${language}`),
          },
        ]}
      />
    </Card>
  );
}
