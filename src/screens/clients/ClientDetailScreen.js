import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Columns,
  EmptyView,
  EstimateNotice,
  HeaderAmountTile,
  IconButton,
  Screen,
  ScreenHeader,
  SectionHeading,
  VirtualList,
} from '~components/Common';
import {ProjectCard} from '~components/Projects/ProjectCard';
import {
  useClientDeletion,
  useClientEntry,
  useClientProjects,
} from '~hooks/useClients';
import {useDisplayedRecord} from '~hooks/useDisplayedRecord';
import {useGatedNavigation} from '~hooks/useGatedNavigation';
import {SPACING} from '~theme/metrics';
import {ClientDetails} from './components/ClientDetails';

function renderEntry({item}) {
  return <ProjectCard project={item.project} />;
}

export function ClientDetailScreen({navigation, route}) {
  const {clientId} = route.params;
  const {t} = useTranslation();
  const entry = useDisplayedRecord(useClientEntry(clientId));
  const projectEntries = useClientProjects(clientId);
  const requestDeletion = useClientDeletion();
  const openGatedScreen = useGatedNavigation();

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={entry.client.name}
        actions={
          <>
            <IconButton
              icon={Pencil}
              label={t('common.edit')}
              variant="header"
              onPress={() => navigation.navigate('ClientForm', {clientId})}
            />
            <IconButton
              icon={Trash2}
              label={t('clients.delete')}
              variant="header"
              onPress={() => requestDeletion(entry)}
            />
          </>
        }>
        <Columns gap={8}>
          <HeaderAmountTile
            label={t('home.receivables.delivered')}
            amount={entry.amountToInvoice}
          />
          <HeaderAmountTile
            label={t('home.receivables.invoiced')}
            amount={entry.amountToCollect}
            color="headerAccentText"
          />
        </Columns>
        <EstimateNotice isOnHeader />
      </ScreenHeader>
      <VirtualList
        data={projectEntries}
        renderItem={renderEntry}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <ClientDetails client={entry.client} />
            <SectionHeading
              title={t('common.tabs.Projects')}
              detail={entry.projectCount}
              actionLabel={t('projects.add')}
              onAction={() =>
                openGatedScreen('projects', 'ProjectForm', {clientId})
              }
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyView
            icon={BriefcaseBusiness}
            title={t('clients.noProjectsTitle')}
            message={t('clients.noProjectsMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {gap: SPACING.cardGap, marginBottom: SPACING.cardGap},
});
