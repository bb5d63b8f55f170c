import {useTranslation} from 'react-i18next';
import {PaymentTermsFields} from '~components/Clients/PaymentTermsFields';
import {Card} from '~components/Common';
import {FormScreen, SegmentedField, TextField} from '~components/Form';
import {HONORIFICS} from '~domain/schemas/client';
import {useClientForm} from '~hooks/useClients';

/** Edits the client in route parameter `clientId`, or adds one. */
export function ClientFormScreen({route}) {
  const {t} = useTranslation();
  const {form, saveValues} = useClientForm(route.params?.clientId);
  const isNew = !route.params?.clientId;

  return (
    <FormScreen
      form={form}
      title={t(isNew ? 'clients.newTitle' : 'clients.editTitle')}
      saveLabel={t('clients.save')}
      savedMessage={isNew ? t('clients.added') : undefined}
      onSave={saveValues}>
      <Card>
        <TextField
          form={form}
          name="name"
          label={t('clients.name')}
          placeholder={t('clients.namePlaceholder')}
          autoFocus={isNew}
        />
        <SegmentedField
          form={form}
          name="honorific"
          label={t('clients.honorific')}
          options={HONORIFICS.map(value => ({
            value,
            label: t(`clients.honorifics.${value}`),
          }))}
        />
      </Card>
      <Card>
        <PaymentTermsFields form={form} />
      </Card>
      <Card>
        <TextField
          form={form}
          name="contactName"
          label={t('clients.contactName')}
          isOptional
          nextName="email"
        />
        <TextField
          form={form}
          name="email"
          label={t('clients.email')}
          isOptional
          nextName="address"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="address"
          label={t('clients.address')}
          isOptional
          multiline
        />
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
