import Archive from 'lucide-react-native/icons/archive';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  EmptyView,
  IconButton,
  NoResultsView,
  Screen,
  ScreenHeader,
  SearchField,
  SegmentedControl,
  VirtualList,
} from '~components/Common';
import {AddProjectButton} from '~components/Projects/AddProjectButton';
import {ProjectCard} from '~components/Projects/ProjectCard';
import {LimitMeter} from '~components/Subscription/LimitMeter';
import {useGatedNavigation} from '~hooks/useGatedNavigation';
import {
  useActiveProjectEntries,
  useCompletedProjectEntries,
} from '~hooks/useProjects';
import {useSearch} from '~hooks/useSearch';
import {SPACING} from '~theme/metrics';

const EMPTY_ICONS = {active: BriefcaseBusiness, completed: Archive};

function getSearchText({project, clientName}) {
  return `${project.title} ${clientName} ${project.notes}`;
}

function renderEntry({item}) {
  return <ProjectCard project={item.project} />;
}

export function ProjectsScreen({navigation}) {
  const {t} = useTranslation();
  const openGatedScreen = useGatedNavigation();
  const [segment, setSegment] = useState('active');
  // null while the search field is closed.
  const [query, setQuery] = useState(null);
  const entries = {
    active: useSearch(useActiveProjectEntries(), getSearchText, query),
    completed: useSearch(useCompletedProjectEntries(), getSearchText, query),
  };

  const emptyView = query?.trim() ? (
    <NoResultsView query={query} />
  ) : (
    <EmptyView
      icon={EMPTY_ICONS[segment]}
      title={t(`projects.emptyTitle.${segment}`)}
      message={t(`projects.emptyMessage.${segment}`)}>
      {segment === 'active' && <AddProjectButton />}
    </EmptyView>
  );
  const hasLimitMeter =
    segment === 'active' && query === null && entries.active.length > 0;

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.Projects')}
        subtitle={t('projects.subtitle')}
        actions={
          <>
            <IconButton
              icon={Search}
              label={t('common.search')}
              variant="header"
              onPress={() => setQuery(query ?? '')}
            />
            <IconButton
              icon={Users}
              label={t('clients.heading')}
              variant="header"
              onPress={() => navigation.navigate('Clients')}
            />
            <IconButton
              icon={Plus}
              label={t('projects.newTitle')}
              variant="accent"
              onPress={() => openGatedScreen('projects', 'ProjectForm')}
            />
          </>
        }>
        {query !== null && (
          <SearchField
            placeholder={t('projects.searchPlaceholder')}
            value={query}
            onChange={setQuery}
            onClose={() => setQuery(null)}
          />
        )}
      </ScreenHeader>
      <VirtualList
        data={entries[segment]}
        renderItem={renderEntry}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <SegmentedControl
              label={t('common.tabs.Projects')}
              value={segment}
              onChange={setSegment}
              options={[
                {
                  value: 'active',
                  label: t('projects.active'),
                  count: entries.active.length,
                },
                {
                  value: 'completed',
                  label: t('projects.statuses.completed'),
                  count: entries.completed.length,
                },
              ]}
            />
            {hasLimitMeter && (
              <LimitMeter limit="projects" usedCount={entries.active.length} />
            )}
          </View>
        }
        ListEmptyComponent={emptyView}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {gap: SPACING.cardGap, marginBottom: SPACING.cardGap},
});
