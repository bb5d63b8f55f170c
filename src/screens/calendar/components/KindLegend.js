import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AGENDA_APPEARANCE} from '~components/Agenda/agendaAppearance';
import {AppText, ToneDot, Touchable} from '~components/Common';
import {createStylesHook} from '~context/PaletteContext';
import {AGENDA_KINDS} from '~domain/agenda';
import {HEIGHTS, RADII} from '~theme/metrics';

/** Names the dot colours. Each entry is a checkbox that shows or hides its kind. */
export function KindLegend({visibleKinds, onToggle}) {
  const styles = useStyles();
  const {t} = useTranslation();

  return (
    <View role="group" aria-label={t('calendar.filter')} style={styles.legend}>
      {AGENDA_KINDS.map(kind => {
        const isVisible = visibleKinds.includes(kind);
        return (
          <Touchable
            key={kind}
            role="checkbox"
            aria-checked={isVisible}
            onPress={() => onToggle(kind)}
            style={styles.button}>
            <View style={[styles.chip, !isVisible && styles.hiddenChip]}>
              <ToneDot
                tone={isVisible ? AGENDA_APPEARANCE[kind].tone : 'slate'}
              />
              <AppText
                variant="small"
                color={isVisible ? 'text' : 'secondaryText'}
                style={!isVisible && styles.hiddenLabel}>
                {t(`agenda.kinds.${kind}`)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  legend: {flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 5},
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: HEIGHTS.touchTarget,
    paddingHorizontal: 2,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 4,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: palette.highlight,
    backgroundColor: palette.highlight,
  },
  hiddenChip: {borderColor: palette.divider, backgroundColor: palette.surface},
  hiddenLabel: {textDecorationLine: 'line-through'},
}));
