import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActionButton, OptionSheet} from '~components/Common';
import {PickerButton} from '~components/Form';
import {
  useClient,
  useClientEntries,
  useIsAtClientLimit,
} from '~hooks/useClients';
import {describePaymentTerms} from '~translations/paymentTermsText';
import {NewClientSheet} from './NewClientSheet';

/** Picks the project's client or creates one inline. The project inherits the client's withholding switch. */
export function ClientField({form}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'clientId',
  });
  const selectedClient = useClient(field.value);
  const entries = useClientEntries();
  const isAtClientLimit = useIsAtClientLimit();
  const [openSheet, setOpenSheet] = useState(null);
  const hasClients = entries.length > 0;

  const options = useMemo(
    () =>
      entries.map(({client}) => ({
        value: client.id,
        label: client.name,
        description: describePaymentTerms(client, t),
      })),
    [entries, t],
  );

  function selectClient(client) {
    if (client.id !== field.value) {
      field.onChange(client.id);
      form.setValue('isWithholdingEnabled', client.isWithholdingEnabled);
    }
  }

  function startNewClient() {
    if (isAtClientLimit) {
      setOpenSheet(null);
      navigation.navigate('Paywall', {reason: 'clients'});
    } else {
      setOpenSheet('newClient');
    }
  }

  return (
    <>
      <PickerButton
        label={t('projects.client')}
        valueText={selectedClient?.name}
        placeholder={t(hasClients ? 'projects.chooseClient' : 'clients.add')}
        icon={hasClients ? undefined : Plus}
        errorMessage={fieldState.error?.message}
        onPress={() => setOpenSheet(hasClients ? 'clients' : 'newClient')}
      />
      {openSheet === 'clients' && (
        <OptionSheet
          title={t('projects.chooseClient')}
          options={options}
          value={field.value}
          onSelect={clientId =>
            selectClient(entries.find(({id}) => id === clientId).client)
          }
          onClose={() => setOpenSheet(null)}
          footer={
            <ActionButton
              icon={Plus}
              label={t('clients.newTitle')}
              variant="outline"
              onPress={startNewClient}
            />
          }
        />
      )}
      {openSheet === 'newClient' && (
        <NewClientSheet
          onCreate={selectClient}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
