import {StyleSheet, View} from 'react-native';
import {HEIGHTS} from '~theme/metrics';
import {AppText} from './AppText';
import {TextButton} from './TextButton';

export function SectionHeading({title, detail, actionLabel, onAction}) {
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <AppText variant="section" role="heading" style={styles.title}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" weight="medium" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
      {onAction && <TextButton label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the 44-point action overlap the gaps between cards.
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: HEIGHTS.touchTarget,
    marginVertical: -10,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingVertical: 10,
  },
  title: {flexShrink: 1},
});
