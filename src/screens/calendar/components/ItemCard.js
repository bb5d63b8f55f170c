import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AGENDA_APPEARANCE} from '~components/Agenda/agendaAppearance';
import {Card, CheckButton, IconButton, ListRow} from '~components/Common';
import {isOpenItem} from '~domain/agenda';
import {useCalendarItemActions} from '~hooks/useCalendarItemActions';
import {useClient} from '~hooks/useClients';
import {useFormatters} from '~hooks/useFormatters';
import {getAgendaItemTitle} from '~translations/agendaText';
import {ItemStatusRow} from './ItemStatusRow';

/** The agenda title of a payment already holds its amount, and a task has none. */
function getTitleWithAmount(item, t) {
  const title = getAgendaItemTitle(item, t);
  return item.kind === 'delivery' || item.kind === 'invoice'
    ? t(`calendar.titleWithAmount.${item.kind}`, {title, amount: item.amount})
    : title;
}

/** Takes the fields of an agenda item as props, so that `memo` skips an item that was rebuilt unchanged. */
export const ItemCard = memo(function ItemCardView({
  isDateShown,
  throttlePress,
  onMove,
  ...item
}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const {advanceProject, toggleTask} = useCalendarItemActions();
  const client = useClient(item.project.clientId);
  const title = getTitleWithAmount(item, t);
  const subtitleParts = [
    isDateShown && formatShortDate(item.date),
    item.project.title,
    client?.name,
  ];

  const controls = (
    <View style={styles.controls}>
      {isOpenItem(item) && (
        <IconButton
          icon={CalendarClock}
          label={t('calendar.move.label', {title})}
          onPress={() => onMove(item)}
        />
      )}
      {item.task && (
        <CheckButton
          label={title}
          isChecked={item.isDone}
          onPress={throttlePress(() => toggleTask(item))}
        />
      )}
    </View>
  );

  return (
    <Card style={styles.card}>
      <ListRow
        {...AGENDA_APPEARANCE[item.kind]}
        title={title}
        titleColor={isOpenItem(item) ? 'text' : 'secondaryText'}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        control={isOpenItem(item) || item.task ? controls : undefined}
        onPress={() =>
          navigation.navigate('ProjectDetail', {projectId: item.project.id})
        }
      />
      <ItemStatusRow
        item={item}
        onAdvance={throttlePress(() => advanceProject(item))}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 2},
  controls: {flexDirection: 'row', marginRight: -10},
});
