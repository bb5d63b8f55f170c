import sumBy from 'lodash/sumBy';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {usePalette} from '~context/PaletteContext';

const SIZE = 176;
const RING_WIDTH = 24;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 2;

/**
 * A ring of `segments`, each `{label, tone, amount}` with a positive amount, clockwise from the top.
 * `children` stand in its centre. The ring is decorative: its figures must also appear as text.
 */
export function DonutChart({segments, children}) {
  const palette = usePalette();
  const lengthPerYen = CIRCUMFERENCE / sumBy(segments, 'amount');
  const gap = segments.length > 1 ? SEGMENT_GAP : 0;

  return (
    <View style={styles.chart}>
      <Svg width={SIZE} height={SIZE}>
        <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
          {segments.map(({label, tone, amount}, index) => {
            const start =
              sumBy(segments.slice(0, index), 'amount') * lengthPerYen;
            const length = Math.max(amount * lengthPerYen - gap, 0);
            return (
              <Circle
                key={label}
                cx={CENTER}
                cy={CENTER}
                r={RADIUS}
                fill="none"
                stroke={palette.tones[tone].dot}
                strokeWidth={RING_WIDTH}
                strokeDasharray={[length, CIRCUMFERENCE - length]}
                strokeDashoffset={CIRCUMFERENCE - start}
              />
            );
          })}
        </G>
      </Svg>
      <View accessible style={styles.center}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {alignSelf: 'center'},
  center: {
    position: 'absolute',
    inset: RING_WIDTH + 4,
    justifyContent: 'center',
  },
});
