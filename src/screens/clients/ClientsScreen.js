import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  EmptyView,
  EstimateNotice,
  IconButton,
  NoResultsView,
  Screen,
  ScreenHeader,
  SearchField,
  VirtualList,
} from '~components/Common';
import {LimitMeter} from '~components/Subscription/LimitMeter';
import {useClientEntries} from '~hooks/useClients';
import {useGatedNavigation} from '~hooks/useGatedNavigation';
import {useSearch} from '~hooks/useSearch';
import {SPACING} from '~theme/metrics';
import {ClientRow} from './components/ClientRow';

function getSearchText({client}) {
  return `${client.name} ${client.contactName} ${client.email} ${client.notes}`;
}

function renderEntry({item}) {
  return (
    <ClientRow
      client={item.client}
      projectCount={item.projectCount}
      amountToCollect={item.amountToCollect}
    />
  );
}

export function ClientsScreen() {
  const {t} = useTranslation();
  const openGatedScreen = useGatedNavigation();
  // null while the search field is closed.
  const [query, setQuery] = useState(null);
  const entries = useClientEntries();
  const matchingEntries = useSearch(entries, getSearchText, query);
  const openClientForm = () => openGatedScreen('clients', 'ClientForm');

  const emptyView = query?.trim() ? (
    <NoResultsView query={query} />
  ) : (
    <EmptyView
      icon={Users}
      title={t('clients.emptyTitle')}
      message={t('clients.emptyMessage')}>
      <ActionButton label={t('clients.add')} onPress={openClientForm} />
    </EmptyView>
  );

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={t('clients.heading')}
        subtitle={t('clients.count', {count: entries.length})}
        actions={
          <>
            <IconButton
              icon={Search}
              label={t('common.search')}
              variant="header"
              onPress={() => setQuery(query ?? '')}
            />
            <IconButton
              icon={Plus}
              label={t('clients.newTitle')}
              variant="accent"
              onPress={openClientForm}
            />
          </>
        }>
        {query !== null && (
          <SearchField
            placeholder={t('clients.searchPlaceholder')}
            value={query}
            onChange={setQuery}
            onClose={() => setQuery(null)}
          />
        )}
      </ScreenHeader>
      <VirtualList
        data={matchingEntries}
        renderItem={renderEntry}
        ListEmptyComponent={emptyView}
        ListFooterComponent={
          matchingEntries.length > 0 && (
            <View style={styles.footer}>
              <LimitMeter limit="clients" usedCount={entries.length} />
              <EstimateNotice />
            </View>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {gap: SPACING.cardGap, marginTop: SPACING.cardGap},
});
