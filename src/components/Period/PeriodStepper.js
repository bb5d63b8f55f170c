import {StyleSheet, View} from 'react-native';
import {AppText} from '~components/Common';
import {usePeriodLabel} from '~hooks/usePeriodLabel';
import {PeriodArrow} from './PeriodArrow';

/** The name of `period`, a year or a month, between the arrows that change it. */
export function PeriodStepper({period, onChange}) {
  return (
    <View style={styles.stepper}>
      <PeriodArrow direction="previous" period={period} onChange={onChange} />
      <AppText
        variant="section"
        align="center"
        aria-live="polite"
        style={styles.label}>
        {usePeriodLabel(period)}
      </AppText>
      <PeriodArrow direction="next" period={period} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  label: {flex: 1},
});
