import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Directions,
  GestureDetector,
  useFlingGesture,
} from 'react-native-gesture-handler';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {Overlay} from '~components/Overlay/Overlay';
import {createStylesHook} from '~context/PaletteContext';
import {RADII, SPACING} from '~theme/metrics';
import {AppText} from './AppText';
import {ScrollBody} from './ScrollBody';
import {Touchable} from './Touchable';

const LIST_HEIGHT_RATIO = 0.55;

function SheetHeading({title, subtitle, onClose}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const flingGesture = useFlingGesture({
    direction: Directions.DOWN,
    runOnJS: true,
    onActivate: () => onClose(),
  });

  return (
    <GestureDetector gesture={flingGesture}>
      <View style={styles.heading} collapsable={false}>
        <Touchable
          aria-label={t('common.close')}
          hitSlop={8}
          onPress={() => onClose()}
          style={styles.handleButton}>
          <View style={styles.handle} />
        </Touchable>
        <AppText variant="title" role="heading" numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="secondaryText" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
    </GestureDetector>
  );
}

/**
 * A sheet that is open while it is mounted. `children` scroll, and `footer` stays below them.
 * With `hasList`, the body has a fixed height and `children` provide their own scrolling list.
 */
export function BottomSheet({
  title,
  subtitle,
  onClose,
  hasList = false,
  footer,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();

  return (
    <Overlay placement="bottom" label={title} onDismiss={() => onClose()}>
      <View style={[styles.sheet, {paddingBottom: insets.bottom + 10}]}>
        <SheetHeading title={title} subtitle={subtitle} onClose={onClose} />
        {hasList ? (
          <View
            style={[
              styles.listBody,
              {height: frame.height * LIST_HEIGHT_RATIO},
            ]}>
            {children}
          </View>
        ) : (
          <ScrollBody
            hasInputs
            bounces={false}
            style={styles.scrollBody}
            contentStyle={styles.content}>
            {children}
          </ScrollBody>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(palette => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.surface,
  },
  heading: {paddingHorizontal: SPACING.headerGutter, paddingBottom: 4},
  handleButton: {
    alignSelf: 'center',
    paddingHorizontal: 24,
    paddingTop: 10,
    paddingBottom: 16,
  },
  handle: {
    width: 44,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.muted,
  },
  scrollBody: {flexGrow: 0},
  content: {
    paddingHorizontal: SPACING.headerGutter,
    paddingTop: 8,
    paddingBottom: 8,
  },
  listBody: {
    flexShrink: 1,
    gap: 4,
    paddingHorizontal: SPACING.headerGutter,
    paddingTop: 8,
  },
  footer: {gap: 8, paddingHorizontal: SPACING.headerGutter, paddingTop: 8},
}));
