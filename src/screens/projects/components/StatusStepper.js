import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AppText} from '~components/Common';
import {createStylesHook, usePalette} from '~context/PaletteContext';
import {getStatusIndex, PROJECT_STATUSES} from '~domain/projectStatus';

const LAST_INDEX = PROJECT_STATUSES.length - 1;
const MARKER_SIZE = 26;
// Below this screen width, six labels do not fit one row, so every second one is lowered.
const MIN_SINGLE_ROW_WIDTH = 375;

function StepMarker({index, currentIndex}) {
  const styles = useStyles();
  const palette = usePalette();
  if (index < currentIndex || currentIndex === LAST_INDEX) {
    return (
      <View style={[styles.marker, styles.doneMarker]}>
        <Check size={15} color={palette.surface} strokeWidth={2.5} />
      </View>
    );
  }
  const isCurrent = index === currentIndex;
  return (
    <View
      style={[
        styles.marker,
        isCurrent ? styles.currentMarker : styles.futureMarker,
      ]}>
      <AppText
        variant="small"
        weight="semibold"
        color={isCurrent ? 'onAccent' : 'secondaryText'}
        allowFontScaling={false}>
        {index + 1}
      </AppText>
    </View>
  );
}

export function StatusStepper({status}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const isNarrow = useSafeAreaFrame().width < MIN_SINGLE_ROW_WIDTH;
  const currentIndex = getStatusIndex(status);
  const label = t('projects.stepLabel', {
    step: currentIndex + 1,
    total: PROJECT_STATUSES.length,
    status: t(`projects.statuses.${status}`),
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.stepper}>
      {PROJECT_STATUSES.map((stepStatus, index) => (
        <View key={stepStatus} style={styles.step}>
          {index > 0 && (
            <View
              style={[
                styles.connector,
                styles.leftConnector,
                index <= currentIndex && styles.doneMarker,
              ]}
            />
          )}
          {index < LAST_INDEX && (
            <View
              style={[
                styles.connector,
                styles.rightConnector,
                index < currentIndex && styles.doneMarker,
              ]}
            />
          )}
          <StepMarker index={index} currentIndex={currentIndex} />
          <AppText
            variant="small"
            color="secondaryText"
            align="center"
            allowFontScaling={false}
            style={[
              styles.label,
              isNarrow && index % 2 === 1 && styles.loweredLabel,
            ]}>
            {t(`projects.statuses.${stepStatus}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  stepper: {flexDirection: 'row', marginHorizontal: -8},
  step: {flex: 1, alignItems: 'center', gap: 5},
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
  },
  doneMarker: {backgroundColor: palette.text},
  currentMarker: {
    backgroundColor: palette.accent,
    boxShadow: `0 0 0 4px ${palette.accentHalo}`,
  },
  futureMarker: {
    borderWidth: 2,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  connector: {
    position: 'absolute',
    top: MARKER_SIZE / 2 - 1,
    width: '50%',
    height: 2,
    backgroundColor: palette.divider,
  },
  leftConnector: {left: 0},
  rightConnector: {right: 0},
  label: {width: 72, maxWidth: 72, fontSize: 10},
  loweredLabel: {marginTop: 14},
}));
