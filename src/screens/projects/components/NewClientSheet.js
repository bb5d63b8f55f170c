import {useTranslation} from 'react-i18next';
import {PaymentTermsFields} from '~components/Clients/PaymentTermsFields';
import {FormSheet, TextField} from '~components/Form';
import {useClientForm} from '~hooks/useClients';

/** The short client form that opens over the project form. */
export function NewClientSheet({onCreate, onClose}) {
  const {t} = useTranslation();
  const {form, saveValues} = useClientForm();

  function createClient(values) {
    const client = saveValues(values);
    if (client) {
      onCreate(client);
    }
    return client;
  }

  return (
    <FormSheet
      form={form}
      title={t('clients.newTitle')}
      saveLabel={t('clients.save')}
      onSave={createClient}
      onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('clients.name')}
        placeholder={t('clients.namePlaceholder')}
        autoFocus
      />
      <PaymentTermsFields form={form} />
    </FormSheet>
  );
}
