import Calendar from 'lucide-react-native/icons/calendar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~components/Common';
import {usePalette} from '~context/PaletteContext';
import {findNextMilestone, isOverdueItem} from '~domain/agenda';
import {STATUS_DATE_FIELDS} from '~domain/projectStatus';
import {useFormatters} from '~hooks/useFormatters';
import {useToday} from '~hooks/useToday';
import {describeDueDate} from '~translations/agendaText';

/** Returns `{icon, text, isOverdue}` for `project`'s next milestone, or for its last status date if none is open. */
function useNextDate(project) {
  const {t, i18n} = useTranslation();
  const {formatShortDate} = useFormatters();
  const today = useToday();
  const item = findNextMilestone(project);

  if (!item) {
    const status = t(`projects.statuses.${project.status}`);
    const date = project[STATUS_DATE_FIELDS[project.status]];
    return {
      icon: CircleCheck,
      text: date ? `${status} ${formatShortDate(date)}` : status,
    };
  }
  const kind = t(`agenda.kinds.${item.kind}`);
  const verb = t(`projects.milestoneVerbs.${item.kind}`);
  if (item.date === null) {
    return {icon: Calendar, text: t('projects.nextUndated', {kind})};
  }
  if (isOverdueItem(item, today)) {
    const {label} = describeDueDate(item.date, today, i18n.language);
    return {icon: CircleAlert, text: `${kind} ${label}`, isOverdue: true};
  }
  return {
    icon: Calendar,
    text:
      item.date === today
        ? t('projects.nextToday', {verb})
        : `${verb} ${formatShortDate(item.date)}`,
  };
}

export function NextDateLabel({project}) {
  const palette = usePalette();
  const {icon: Icon, text, isOverdue} = useNextDate(project);
  const color = isOverdue ? 'danger' : 'secondaryText';

  return (
    <View style={styles.label}>
      <Icon size={15} color={palette[color]} />
      <AppText
        variant="caption"
        weight={isOverdue ? 'semibold' : 'regular'}
        color={color}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flex: 1},
});
