import ArrowRight from 'lucide-react-native/icons/arrow-right';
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
  const throttlePress = usePressThrottle();
  const handleAdvance = throttlePress(() => advanceStatus(project));
  const handleRevert = throttlePress(() => revertStatus(project));
  const nextStatus = getNextStatus(project.status);
  const previousStatus = getPreviousStatus(project.status);
  const revertLabel =
    previousStatus &&
    t('projects.revertTo', {status: t(`projects.statuses.${previousStatus}`)});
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
      {nextStatus ? (
        <View style={styles.row}>
          {previousStatus && (
            <IconButton
              icon={Undo2}
              label={revertLabel}
              variant="outline"
              onPress={handleRevert}
            />
          )}
          <ActionButton
            label={t(`projects.advanceTo.${nextStatus}`)}
            variant="accent"
            trailingIcon={ArrowRight}
            onPress={handleAdvance}
            style={styles.flexible}
          />
        </View>
      ) : (
        <ActionButton
          label={revertLabel}
          variant="outline"
          icon={Undo2}
          onPress={handleRevert}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  flexible: {flex: 1},
});
