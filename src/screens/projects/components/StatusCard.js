import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Copy from 'lucide-react-native/icons/copy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionButton, AppText, Card, IconButton} from '~components/Common';
import {countDaysBetween} from '~domain/dates';
import {
  getNextStatus,
  getPreviousStatus,
  STATUS_DATE_FIELDS,
} from '~domain/projectStatus';
import {usePressThrottle} from '~hooks/usePressThrottle';
import {useProjectMenu} from '~hooks/useProjectMenu';
import {useProjectSchedule} from '~hooks/useProjectSchedule';
import {useToday} from '~hooks/useToday';
import {StatusStepper} from './StatusStepper';

function StatusAge({date}) {
  const {t} = useTranslation();
  const dayCount = countDaysBetween(date, useToday());
  return (
    <AppText variant="caption" color="secondaryText">
      {dayCount > 0
        ? t('projects.daysAgo', {count: dayCount})
        : t('common.today')}
    </AppText>
  );
}

export function StatusCard({project}) {
  const {t} = useTranslation();
  const {advanceStatus, revertStatus} = useProjectSchedule();
  const {openDuplicate} = useProjectMenu(project);
  const throttlePress = usePressThrottle();
  const handleAdvance = throttlePress(() => advanceStatus(project));
  const handleRevert = throttlePress(() => revertStatus(project));
  const nextStatus = getNextStatus(project.status);
  const previousStatus = getPreviousStatus(project.status);
  const statusDate = project[STATUS_DATE_FIELDS[project.status]];

  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="section" role="heading" style={styles.flexible}>
          {t(`projects.statuses.${project.status}`)}
        </AppText>
        {statusDate && <StatusAge date={statusDate} />}
      </View>
      <StatusStepper status={project.status} />
      <View style={styles.row}>
        {previousStatus && (
          <IconButton
            icon={Undo2}
            label={t('projects.revertTo', {
              status: t(`projects.statuses.${previousStatus}`),
            })}
            variant="outline"
            onPress={handleRevert}
          />
        )}
        {nextStatus ? (
          <ActionButton
            label={t(`projects.advanceTo.${nextStatus}`)}
            variant="accent"
            trailingIcon={ArrowRight}
            onPress={handleAdvance}
            style={styles.flexible}
          />
        ) : (
          <ActionButton
            label={t('projects.duplicate')}
            variant="outline"
            icon={Copy}
            onPress={throttlePress(openDuplicate)}
            style={styles.flexible}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  flexible: {flex: 1},
});
