import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, ProgressSegments} from '~components/Common';
import {formatYen} from '~domain/money';
import {getStatusIndex, PROJECT_STATUSES} from '~domain/projectStatus';
import {useClient} from '~hooks/useClients';
import {NextDateLabel} from './NextDateLabel';
import {ProjectStatusChip} from './ProjectStatusChip';

/** A project in a list. It shows `amount`, by default the project's amount without tax. */
export const ProjectCard = memo(function ProjectCardView({
  project,
  amount = project.amountExTax,
}) {
  const navigation = useNavigation();
  const client = useClient(project.clientId);

  return (
    <Card
      onPress={() =>
        navigation.navigate('ProjectDetail', {projectId: project.id})
      }
      style={styles.card}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText weight="semibold" numberOfLines={2}>
            {project.title}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {client?.name}
          </AppText>
        </View>
        <ProjectStatusChip status={project.status} />
      </View>
      <ProgressSegments
        filledCount={getStatusIndex(project.status) + 1}
        totalCount={PROJECT_STATUSES.length}
      />
      <View style={styles.row}>
        <NextDateLabel project={project} />
        <AppText variant="section">{formatYen(amount)}</AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: 10, paddingVertical: 14},
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  titles: {flex: 1},
});
