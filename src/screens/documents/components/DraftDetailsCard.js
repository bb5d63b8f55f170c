import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, Columns, NoticeBanner} from '~components/Common';
import {DateField, TextField} from '~components/Form';
import {PaymentDateSuggestion} from '~components/Projects/PaymentDateSuggestion';
import {
  hasMismatchedYear,
  normalizeDocumentNumber,
} from '~domain/documentNumber';
import {
  useHasDuplicateNumber,
  useNextDocumentNumber,
} from '~hooks/useDocuments';

const SET_VALUE_OPTIONS = {shouldDirty: true, shouldValidate: true};

/** Flags a number that is taken or has the wrong year, and offers the next one. It never changes the number itself. */
function NumberNotice({form, type}) {
  const {t} = useTranslation();
  const [id, numberText, issueDate] = useWatch({
    control: form.control,
    name: ['id', 'number', 'issueDate'],
  });
  const number = normalizeDocumentNumber(numberText);
  const draft = {id, type, status: 'draft', number, issueDate};
  const isDuplicate = useHasDuplicateNumber(draft);
  const nextNumber = useNextDocumentNumber(draft);
  if (!isDuplicate && !hasMismatchedYear(draft)) {
    return null;
  }

  return (
    <NoticeBanner
      icon={TriangleAlert}
      tone={isDuplicate ? 'red' : 'orange'}
      message={t(
        isDuplicate ? 'documents.duplicate.notice' : 'documents.yearNotice',
        {nextNumber},
      )}
      actionLabel={t('documents.useNumber')}
      onAction={() => form.setValue('number', nextNumber, SET_VALUE_OPTIONS)}
    />
  );
}

function DueDateSuggestion({form, clientId}) {
  const [deliveryDate, invoiceDate, paymentDueDate] = useWatch({
    control: form.control,
    name: ['transactionDate', 'issueDate', 'dueDate'],
  });
  return (
    <PaymentDateSuggestion
      project={{clientId, deliveryDate, invoiceDate, paymentDueDate}}
      minDate={invoiceDate}
      onAccept={date => form.setValue('dueDate', date, SET_VALUE_OPTIONS)}
    />
  );
}

/** Holds the editor's only text inputs, which are at the top so that the keyboard never covers them. */
export function DraftDetailsCard({form, type, clientId}) {
  const {t} = useTranslation();
  return (
    <Card>
      <TextField
        form={form}
        name="number"
        label={t('documents.number')}
        nextName="subject"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NumberNotice form={form} type={type} />
      <TextField
        form={form}
        name="subject"
        label={t('documents.subject')}
        isOptional
      />
      <Columns minWidth={135}>
        <DateField
          form={form}
          name="issueDate"
          label={t('documents.issueDate')}
        />
        <DateField
          form={form}
          name="dueDate"
          label={t(`documents.dueDate.${type}`)}
          isClearable
        />
      </Columns>
      {type === 'invoice' && (
        <DueDateSuggestion form={form} clientId={clientId} />
      )}
    </Card>
  );
}
