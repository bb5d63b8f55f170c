import {useNavigation} from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import User from 'lucide-react-native/icons/user';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, ListRow, RowCard} from '~components/Common';
import {formatYen} from '~domain/money';

export const ClientRow = memo(function ClientRowView({
  client,
  projectCount,
  amountToCollect,
}) {
  const navigation = useNavigation();
  const {t} = useTranslation();

  const amountView = (
    <View>
      <AppText variant="small" color="secondaryText" align="right">
        {t('home.receivables.invoiced')}
      </AppText>
      <AppText weight="semibold" align="right">
        {formatYen(amountToCollect)}
      </AppText>
    </View>
  );

  return (
    <RowCard>
      <ListRow
        icon={client.honorific === '様' ? User : Building}
        tone="blue"
        title={client.name}
        subtitle={t('clients.projectCount', {count: projectCount})}
        trailing={amountToCollect > 0 ? amountView : undefined}
        onPress={() =>
          navigation.navigate('ClientDetail', {clientId: client.id})
        }
      />
    </RowCard>
  );
});
