import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, Columns} from '~components/Common';
import {
  AmountField,
  DateField,
  FormScreen,
  SwitchField,
  TaxRateField,
  TextField,
} from '~components/Form';
import {PaymentDateSuggestion} from '~components/Projects/PaymentDateSuggestion';
import {useProjectForm} from '~hooks/useProjectForm';
import {AmountPreview} from './components/AmountPreview';
import {ClientField} from './components/ClientField';

const SCHEDULE_FIELDS = [
  'clientId',
  'deliveryDate',
  'invoiceDate',
  'paymentDueDate',
];

function ScheduleCard({form}) {
  const {t} = useTranslation();
  const [clientId, deliveryDate, invoiceDate, paymentDueDate] = useWatch({
    control: form.control,
    name: SCHEDULE_FIELDS,
  });

  return (
    <Card>
      <Columns minWidth={135}>
        <DateField
          form={form}
          name="deliveryDate"
          label={t('projects.dateLabels.delivery')}
          isClearable
        />
        <DateField
          form={form}
          name="invoiceDate"
          label={t('projects.dateLabels.invoice')}
          startDate={deliveryDate}
          isClearable
        />
      </Columns>
      <DateField
        form={form}
        name="paymentDueDate"
        label={t('projects.dateLabels.payment')}
        startDate={invoiceDate ?? deliveryDate}
        isClearable
      />
      <PaymentDateSuggestion
        project={{clientId, deliveryDate, invoiceDate, paymentDueDate}}
        onAccept={date =>
          form.setValue('paymentDueDate', date, {shouldDirty: true})
        }
      />
    </Card>
  );
}

/** Route parameters are `useProjectForm`'s. */
export function ProjectFormScreen({route}) {
  const {t} = useTranslation();
  const {form, saveValues} = useProjectForm(route.params ?? {});
  const isNew = !route.params?.projectId;

  return (
    <FormScreen
      form={form}
      title={t(isNew ? 'projects.newTitle' : 'projects.editTitle')}
      saveLabel={t('projects.save')}
      savedMessage={isNew ? t('projects.added') : undefined}
      onSave={saveValues}>
      <Card>
        <TextField
          form={form}
          name="title"
          label={t('projects.title')}
          placeholder={t('projects.titlePlaceholder')}
          nextName="amountExTax"
          autoFocus={isNew}
        />
        <ClientField form={form} />
        <AmountField
          form={form}
          name="amountExTax"
          label={t('projects.amount')}
        />
        <TaxRateField form={form} />
        <SwitchField
          form={form}
          name="isWithholdingEnabled"
          label={t('projects.withholding')}
          hint={t('projects.withholdingHint')}
        />
        <AmountPreview form={form} />
      </Card>
      <ScheduleCard form={form} />
      <Card>
        <TextField
          form={form}
          name="notes"
          label={t('projects.notes')}
          isOptional
          multiline
        />
      </Card>
    </FormScreen>
  );
}
