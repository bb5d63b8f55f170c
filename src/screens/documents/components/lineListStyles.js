import {StyleSheet} from 'react-native';
import {SPACING} from '~theme/metrics';

/** The spacing of a list of document lines that has cards above and below it. */
export const lineListStyles = StyleSheet.create({
  content: {padding: SPACING.gutter},
  header: {gap: SPACING.cardGap, paddingBottom: SPACING.cardGap},
  footer: {gap: SPACING.cardGap, paddingVertical: SPACING.cardGap},
});
