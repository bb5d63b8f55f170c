import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {AGENDA_APPEARANCE} from '~components/Agenda/agendaAppearance';
import {DueDateLabel} from '~components/Agenda/DueDateLabel';
import {EmptyView, ListRow, RowCard, SectionHeading} from '~components/Common';
import {AddProjectButton} from '~components/Projects/AddProjectButton';
import {useOpenAgendaItems} from '~hooks/useHome';
import {getAgendaItemTitle} from '~translations/agendaText';

const MAX_ITEM_COUNT = 10;

const AgendaRow = memo(function AgendaRowView({item}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  return (
    <ListRow
      {...AGENDA_APPEARANCE[item.kind]}
      title={getAgendaItemTitle(item, t)}
      subtitle={item.project.title}
      trailing={<DueDateLabel date={item.date} />}
      onPress={() =>
        navigation.navigate('ProjectDetail', {projectId: item.project.id})
      }
    />
  );
});

export function AgendaSection() {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const items = useOpenAgendaItems().slice(0, MAX_ITEM_COUNT);

  return (
    <>
      <SectionHeading
        title={t('home.nextUp')}
        actionLabel={t('common.tabs.Calendar')}
        onAction={() =>
          navigation.navigate('CalendarTab', {screen: 'Calendar', pop: true})
        }
      />
      {items.length > 0 ? (
        <RowCard>
          {items.map(item => (
            <AgendaRow key={item.id} item={item} />
          ))}
        </RowCard>
      ) : (
        <EmptyView
          icon={Check}
          title={t('home.allDoneTitle')}
          message={t('home.allDoneMessage')}>
          <AddProjectButton />
        </EmptyView>
      )}
    </>
  );
}
