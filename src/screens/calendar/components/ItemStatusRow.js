import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DueDateLabel} from '~components/Agenda/DueDateLabel';
import {AppText, StatusChip, Touchable} from '~components/Common';
import {ProjectStatusChip} from '~components/Projects/ProjectStatusChip';
import {createStylesHook, usePalette} from '~context/PaletteContext';
import {isOverdueItem} from '~domain/agenda';
import {getOfferedStatus} from '~domain/calendar';
import {useToday} from '~hooks/useToday';
import {HEIGHTS} from '~theme/metrics';

function StateChip({item, isOverdue}) {
  const {t} = useTranslation();
  if (isOverdue) {
    return <DueDateLabel date={item.date} />;
  }
  return item.isDone ? (
    <StatusChip label={t('calendar.done')} tone="green" />
  ) : (
    <ProjectStatusChip status={item.project.status} />
  );
}

/** The state of `item` and its project's next step. A task has this row only if its checkbox does not tell its state. */
export function ItemStatusRow({item, onAdvance}) {
  const styles = useStyles();
  const palette = usePalette();
  const {t} = useTranslation();
  const isOverdue = isOverdueItem(item, useToday());
  const offeredStatus = getOfferedStatus(item);

  if (item.task && !isOverdue) {
    return null;
  }
  return (
    <View style={styles.row}>
      <View style={styles.cell}>
        <StateChip item={item} isOverdue={isOverdue} />
      </View>
      {offeredStatus && (
        <Touchable onPress={onAdvance} style={styles.cell}>
          <AppText
            variant="caption"
            weight="semibold"
            color="link"
            style={styles.label}>
            {t(`projects.advanceTo.${offeredStatus}`)}
          </AppText>
          <ArrowRight size={16} color={palette.link} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 4,
    minHeight: HEIGHTS.touchTarget,
  },
  label: {flexShrink: 1},
}));
