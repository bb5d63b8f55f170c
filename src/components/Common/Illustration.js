import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Rect} from 'react-native-svg';
import {usePalette} from '~context/PaletteContext';

/** A checklist on a disc, with `icon` on an orange badge. */
export function Illustration({icon: Icon}) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={124} height={120} viewBox="0 0 124 120">
        <Circle cx={62} cy={60} r={58} fill={palette.highlight} />
        <Rect
          x={21}
          y={20}
          width={76}
          height={84}
          rx={10}
          fill={palette.surface}
          stroke={palette.text}
          strokeWidth={2.5}
        />
        <Circle cx={39} cy={42} r={5} fill={palette.text} />
        <Circle cx={39} cy={62} r={5} fill={palette.text} />
        <Circle cx={39} cy={82} r={5} fill={palette.muted} />
        <Rect x={51} y={39} width={32} height={6} rx={3} fill={palette.muted} />
        <Rect x={51} y={59} width={25} height={6} rx={3} fill={palette.muted} />
        <Rect x={51} y={79} width={18} height={6} rx={3} fill={palette.muted} />
        <Circle cx={99} cy={88} r={21} fill={palette.accent} />
      </Svg>
      <View style={styles.badgeIcon}>
        <Icon size={22} color={palette.onAccent} strokeWidth={2.5} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badgeIcon: {position: 'absolute', left: 88, top: 77},
});
