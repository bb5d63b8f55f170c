import StickyNote from 'lucide-react-native/icons/sticky-note';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ScrollViewContainer} from 'react-native-reorderable-list';
import {
  AppText,
  Card,
  DetailRow,
  EstimateNotice,
  ListRow,
  RowCard,
  Screen,
} from '~components/Common';
import {ProjectDocuments} from '~components/Documents/ProjectDocuments';
import {ProjectExpenses} from '~components/Expenses/ProjectExpenses';
import {useClient} from '~hooks/useClients';
import {useDisplayedRecord} from '~hooks/useDisplayedRecord';
import {useProject} from '~hooks/useProjects';
import {SPACING} from '~theme/metrics';
import {describePaymentTerms} from '~translations/paymentTermsText';
import {PlannedDatesCard} from './components/PlannedDatesCard';
import {ProjectHeader} from './components/ProjectHeader';
import {StatusCard} from './components/StatusCard';
import {StatusHistory} from './components/StatusHistory';
import {TaskSection} from './components/TaskSection';

// The header can truncate a longer title, so the body repeats it in full.
const MAX_HEADER_TITLE_LENGTH = 24;

export function ProjectDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const project = useDisplayedRecord(useProject(route.params.projectId));
  const client = useClient(project?.clientId);
  if (!project) {
    return null;
  }

  return (
    <Screen>
      <ProjectHeader project={project} clientName={client?.name} />
      <ScrollViewContainer contentContainerStyle={styles.body}>
        {project.title.length > MAX_HEADER_TITLE_LENGTH && (
          <Card>
            <AppText weight="semibold" selectable>
              {project.title}
            </AppText>
          </Card>
        )}
        <StatusCard project={project} />
        <PlannedDatesCard project={project} />
        <TaskSection projectId={project.id} />
        <ProjectDocuments project={project} />
        <ProjectExpenses project={project} />
        <StatusHistory project={project} />
        <RowCard>
          {client && (
            <ListRow
              icon={Users}
              title={client.name}
              subtitle={describePaymentTerms(client, t)}
              onPress={() =>
                navigation.navigate(
                  'ClientDetail',
                  {clientId: client.id},
                  {pop: true},
                )
              }
            />
          )}
          {project.notes !== '' && (
            <DetailRow
              icon={StickyNote}
              label={t('projects.notes')}
              value={project.notes}
            />
          )}
        </RowCard>
        <EstimateNotice />
      </ScrollViewContainer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {gap: SPACING.cardGap, padding: SPACING.gutter},
});
