import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AGENDA_APPEARANCE} from '~components/Agenda/agendaAppearance';
import {AppText, Card, Columns, ToneDot, Touchable} from '~components/Common';
import {DatePicker} from '~components/Form';
import {PaymentDateSuggestion} from '~components/Projects/PaymentDateSuggestion';
import {isOverdueItem, listMilestoneItems, MILESTONES} from '~domain/agenda';
import {hasReachedStatus} from '~domain/projectStatus';
import {useFormatters} from '~hooks/useFormatters';
import {useProjectSchedule} from '~hooks/useProjectSchedule';
import {useToday} from '~hooks/useToday';
import {HEIGHTS} from '~theme/metrics';
import {describeDueDate} from '~translations/agendaText';

function PlannedDate({item, onChange}) {
  const {t, i18n} = useTranslation();
  const {formatShortDate} = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = useToday();
  const {kind} = item;
  const date = item.project[MILESTONES[kind].dateField];
  const emptyColor = item.isDone ? 'secondaryText' : 'link';

  return (
    <Touchable onPress={() => setIsPickerOpen(true)} style={styles.date}>
      <View style={styles.kind}>
        <ToneDot tone={AGENDA_APPEARANCE[kind].tone} />
        <AppText variant="caption" color="secondaryText">
          {t(`agenda.kinds.${kind}`)}
        </AppText>
      </View>
      <AppText weight="semibold" color={date ? 'text' : emptyColor}>
        {date ? formatShortDate(date) : t('common.notSet')}
      </AppText>
      {isOverdueItem(item, today) && (
        <AppText variant="small" weight="semibold" color="danger">
          {describeDueDate(item.date, today, i18n.language).label}
        </AppText>
      )}
      {isPickerOpen && (
        <DatePicker
          title={t(`projects.dateLabels.${kind}`)}
          date={date}
          isClearable={date !== null}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Touchable>
  );
}

export function PlannedDatesCard({project}) {
  const {moveMilestone} = useProjectSchedule();
  const needsPaymentDate =
    project.paymentDueDate === null && !hasReachedStatus(project, 'paid');

  return (
    <Card style={styles.card}>
      <Columns minWidth={76} gap={6}>
        {listMilestoneItems(project).map(item => (
          <PlannedDate
            key={item.kind}
            item={item}
            onChange={date => moveMilestone(project, item.kind, date)}
          />
        ))}
      </Columns>
      {needsPaymentDate && (
        <PaymentDateSuggestion
          project={{
            ...project,
            invoiceDate: project.invoiceDate ?? project.invoicedAt,
          }}
          onAccept={date => moveMilestone(project, 'payment', date)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, paddingVertical: 12},
  date: {paddingTop: 2, minHeight: HEIGHTS.touchTarget},
  kind: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
